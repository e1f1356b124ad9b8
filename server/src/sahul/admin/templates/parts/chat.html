{% import "parts/macros.html" as ui with context %}
<section class="card stack" aria-label="Their chat">
  <h2>Their chat</h2>
  {% if chat_messages %}
    <ol class="messages">
      {% for row in chat_messages %}
        {{ ui.bubble(row.User, row.Message.body, row.Message.sent_at, row.User.role == "seeker", row.Message.photo_id) }}
      {% endfor %}
    </ol>
    {{ ui.pager(next_chat_cursor, "Earlier messages", "Latest messages", "chatCursor") }}
    <small>Your view of this chat is logged.</small>
  {% else %}
    <p class="muted">They have not written to each other.</p>
  {% endif %}
</section>
