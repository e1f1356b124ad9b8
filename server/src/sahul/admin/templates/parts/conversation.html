{% import "parts/macros.html" as ui with context %}
<section class="card stack" aria-label="Conversation">
  <h2>Conversation with {{ user|name }}</h2>
  <ol class="messages">
    {% if ticket.body %}
      {{ ui.bubble(user, ticket.body, ticket.created_at) }}
    {% else %}
      <li><small>Opened {{ "by Sahul " if ticket.is_automatic }}on {{ ticket.created_at|moment }}.</small></li>
    {% endif %}
    {% for row in messages %}
      {{ ui.bubble(row.User, row.TicketMessage.body, row.TicketMessage.created_at, row.TicketMessage.is_from_agent) }}
    {% endfor %}
  </ol>
  {{ ui.pager(next_cursor, "Earlier messages", "Latest messages") }}
  {% if not user.deleted_at %}
    {% call ui.form("/tickets/%s/replies"|format(ticket.id)) %}
      <input type="hidden" name="id" value="{{ create_id() }}">
      {{ ui.text_area("body", "Reply (the user reads %s)"|format(user.language.name|title), rows=3) }}
      <div class="row">
        <button class="button">Send reply</button>
        <button class="button secondary" name="closesTicket" value="true">Send and close</button>
      </div>
    {% endcall %}
  {% endif %}
</section>
