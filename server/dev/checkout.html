<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test checkout</title>
    <style>
      body { margin: 0; padding: 24px 16px; background: #eef2f7; color: #1a1d26; font: 16px/1.5 system-ui, sans-serif; }
      main { max-width: 380px; margin: auto; padding: 24px; border-radius: 20px; background: #fff; text-align: center; }
      h1 { margin: 16px 0 0; font-size: 40px; }
      p { margin: 0 0 20px; }
      small { padding: 4px 12px; border-radius: 99px; background: #fef3c7; color: #92400e; font-weight: 700; }
      button { width: 100%; min-height: 52px; margin-top: 10px; border: 1px solid #d1d5db; border-radius: 14px; background: #fff; color: inherit; font: inherit; font-weight: 700; }
      button[value="succeed"] { border: 0; background: #166534; color: #fff; }
      [role="status"] { padding: 12px; border-radius: 12px; background: #dbeafe; color: #1d4ed8; }
    </style>
  </head>
  <body>
    <main>
      <small>Test checkout: no money moves</small>
      <h1>{{ amount }}</h1>
      <p>to {{ payee_name }}</p>
      {% if outcome %}
      <p role="status">Outcome: {{ outcome | replace("_", " ") }}. You can go back to Sahul.</p>
      {% endif %}
      <form method="post">
        <button name="outcome" value="succeed">Succeed</button>
        <button name="outcome" value="fail">Fail</button>
        <button name="outcome" value="timeout">Time out</button>
        <button name="outcome" value="succeed_without_webhook">Lose the webhook of a success</button>
        <button name="outcome" value="refund">Refund</button>
      </form>
    </main>
  </body>
</html>
