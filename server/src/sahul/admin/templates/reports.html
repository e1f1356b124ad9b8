{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% block title %}Reported users{% endblock %}
{% block content %}
  {{ ui.header("Reported users", "Reports from chats, oldest first.") }}
  {% if rows %}
    <div class="card">
      <table>
        <thead><tr><th>Reported user</th><th>Reason</th><th>Reported by</th><th>Waiting</th></tr></thead>
        <tbody>
          {% for row in rows %}
            <tr>
              <td><a href="/admin/reports/{{ row.ChatReport.id }}">{{ row.reported|name }}</a><small>{{ row.reported.role|label }}</small></td>
              <td>{{ row.ChatReport.reason|label }}<small>{{ row.ChatReport.note|truncate(110) }}</small></td>
              <td>{{ row.reporter|name }}</td>
              <td class="nowrap">{{ row.ChatReport.created_at|age }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    {{ ui.empty("reports", "No reports to review", "Resolved reports are in the audit log.") }}
  {% endif %}
  {{ ui.pager(next_cursor) }}
{% endblock %}
