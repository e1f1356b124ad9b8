{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% block title %}ID checks{% endblock %}
{% block content %}
  {% call ui.header("ID checks", "A worker cannot apply for work until an agent approves the ID.") %}
    {% if rows %}<a class="button" href="/admin/verifications/{{ rows[0].User.id }}">Start with the oldest</a>{% endif %}
  {% endcall %}
  {% if rows %}
    <div class="card">
      <table>
        <thead><tr><th>Worker</th><th>Skill</th><th>PIN code</th><th>Waiting</th></tr></thead>
        <tbody>
          {% for row in rows %}
            <tr>
              <td><a href="/admin/verifications/{{ row.User.id }}">{{ row.User|name }}</a></td>
              <td>{{ row.WorkerProfile.skill|label }}</td>
              <td>{{ row.User.pin_code }}</td>
              <td class="nowrap">{{ row.WorkerProfile.id_submitted_at|age }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    {{ ui.empty("verifications", "No IDs to check", "New photos appear here, oldest first.") }}
  {% endif %}
  {{ ui.pager(next_cursor) }}
{% endblock %}
