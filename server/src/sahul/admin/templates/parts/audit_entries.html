{% import "parts/macros.html" as ui with context %}
{% if entries %}
  <table>
    <thead><tr><th>When</th><th>Agent</th><th>Action</th><th>User</th><th>Details</th></tr></thead>
    <tbody>
      {% for row in entries %}
        {% set entry = row.AuditEntry %}
        <tr>
          <td class="nowrap muted">{{ entry.created_at|moment }}</td>
          <td>{{ row.agent|name }}</td>
          <td>
            {% if entry.ticket_id %}
              <a href="/admin/tickets/{{ entry.ticket_id }}">{{ entry.action|label }}</a>
            {% else %}
              <strong>{{ entry.action|label }}</strong>
            {% endif %}
          </td>
          <td>{{ ui.user_link(row.User) if row.User }}</td>
          <td>{{ entry.detail or "" }}{% if entry.reason %}<small class="user-text">{{ entry.reason }}</small>{% endif %}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
{% else %}
  <p class="muted">Nothing is logged yet.</p>
{% endif %}
