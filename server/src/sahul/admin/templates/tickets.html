{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% set subtitles = {
  "tickets": "Questions from workers and builders.",
  "disputes": "Disagreements about a day's attendance or a payment.",
  "payouts": "Workers who asked to redeem their reward wallet.",
} %}
{% block title %}{{ ui.section_names[section] }}{% endblock %}
{% block content %}
  {% call ui.header(ui.section_names[section], subtitles[section]) %}
    <nav class="tabs" aria-label="Status">
      {% for status in statuses %}
        <a href="?status={{ status }}" {% if status == selected_status %}aria-current="page"{% endif %}>{{ status|label }}</a>
      {% endfor %}
    </nav>
  {% endcall %}
  {% if rows %}
    <div class="card">
      <table>
        <thead><tr><th>Subject</th><th>From</th><th>{{ "Waiting" if selected_status == "open" else selected_status|label }}</th></tr></thead>
        <tbody>
          {% for row in rows %}
            <tr>
              <td>
                <a href="/admin/{{ section }}/{{ row.Ticket.id }}">{{ row.Ticket|subject }}</a>
                <small>{{ "Opened by Sahul" if row.Ticket.is_automatic else (row.Ticket.body or "")|truncate(110) }}</small>
              </td>
              <td>{{ row.User|name }}<small>{{ row.User.role|label }}</small></td>
              <td class="nowrap">{{ row.Ticket.updated_at|age if selected_status == "open" else row.Ticket.updated_at|moment }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    {{ ui.empty(section, "Nothing is %s"|format(selected_status), "Open items wait for an agent, and answered ones for the user.") }}
  {% endif %}
  {{ ui.pager(next_cursor) }}
{% endblock %}
