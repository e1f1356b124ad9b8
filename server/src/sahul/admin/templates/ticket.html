{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% block title %}Ticket{% endblock %}
{% block content %}
  {% call ui.header(ticket|subject, back_section="tickets") %}{% include "parts/ticket_status.html" %}{% endcall %}
  <div class="columns with-sidebar">
    {% include "parts/conversation.html" %}
    <dl class="card facts">
      {% call ui.fact(user.role|label) %}{{ ui.user_link(user) }}{% endcall %}
      {% call ui.fact("Phone") %}{{ user.phone|phone }}{% endcall %}
      {% call ui.fact("Opened") %}{{ ticket.created_at|moment }}{% endcall %}
    </dl>
  </div>
{% endblock %}
