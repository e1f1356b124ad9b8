<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sahul · {{ title }}</title>
    <style>
      body { margin: 0; background: #f4f6f9; color: #1a1d26; font: 16px/1.5 system-ui, sans-serif; }
      header { padding: 16px; background: #d23c0a; color: #fff; font-size: 18px; font-weight: 800; text-align: center; }
      main { max-width: 420px; margin: auto; padding: 16px; }
      article { padding: 24px 18px; border-radius: 16px; background: #fff; text-align: center; }
      svg { width: 40px; padding: 16px; border-radius: 50%; background: #fee2e2; fill: none; stroke: #b91c1c; stroke-width: 2.5; stroke-linecap: round; }
      .valid svg { background: #dcfce7; stroke: #166534; }
      h1 { margin: 8px 0 0; font-size: 18px; }
      p { margin: 4px 0 16px; font-size: 38px; font-weight: 900; }
      dl { margin: 0; padding-top: 12px; border-top: 2px dashed #e9ecf1; }
      dl div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 12px; padding: 6px 0; }
      dt { color: #4b5563; }
      dd { margin: 0; font-weight: 700; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <header>Sahul · {{ title }}</header>
    <main>
      <article class="{{ 'valid' if is_valid }}">
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <path d="{{ 'M4 13l5 5L20 6' if is_valid else 'M6 6l12 12M18 6L6 18' }}" />
        </svg>
        <h1>{{ headline }}</h1>
        {% if amount %}
        <p>{{ amount }}</p>
        <dl>
          {% for label, value in details.items() %}
          <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
          {% endfor %}
        </dl>
        {% endif %}
      </article>
    </main>
  </body>
</html>
