{% import "parts/macros.html" as ui with context %}
<div class="row">
  {{ ui.badge(ticket.status) }}
  {% if ticket.status != "closed" %}
    {% call ui.form("/tickets/%s/close"|format(ticket.id)) %}
      <button class="button secondary small">Close without a reply</button>
    {% endcall %}
  {% endif %}
</div>
