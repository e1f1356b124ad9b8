{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% block title %}Audit log{% endblock %}
{% block content %}
  {% call ui.header("Audit log", "What agents did and saw, for one user." if user_id else "Every action of an agent, and every view of an ID photo or a chat.") %}
    <form class="row">
      {% if user_id %}<input type="hidden" name="userId" value="{{ user_id }}">{% endif %}
      <select name="action" aria-label="Action">
        <option value="">All actions</option>
        {% for action in actions %}
          <option value="{{ action }}" {{ "selected" if action == selected_action }}>{{ action|label }}</option>
        {% endfor %}
      </select>
      <button class="button secondary">Filter</button>
    </form>
  {% endcall %}
  <div class="card">{% include "parts/audit_entries.html" %}</div>
  {{ ui.pager(next_cursor) }}
{% endblock %}
