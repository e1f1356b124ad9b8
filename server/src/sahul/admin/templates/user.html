{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% macro rating(mean, count) %}{{ "★ %.1f (%d)"|format(mean, count) if count else "New" }}{% endmacro %}
{% block title %}User{% endblock %}
{% block content %}
  {% call ui.header(user|name, user.role|label if user.role else "", "users") %}
    {{ ui.badge("deleted" if user.deleted_at else "suspended" if user.suspended_at else "active") }}
  {% endcall %}
  <div class="columns with-sidebar">
    <div class="stack">
      <section class="card stack">
        <h2>Latest bookings</h2>
        {% if bookings %}
          <table>
            <thead><tr><th>Site</th><th>Dates</th><th>Status</th><th class="number">Earned</th><th class="number">Due</th></tr></thead>
            <tbody>
              {% for booking, site in bookings %}
                <tr>
                  <td>{{ site.name }}<small>{{ booking.role|label }} · {{ booking.rate_per_day|money }} a day</small></td>
                  <td>{{ booking.start_date|day("d MMM") }} – {{ booking.end_date|day }}</td>
                  <td>{{ ui.badge(booking.status) }}</td>
                  <td class="number">{{ booking.earned_amount|money }}</td>
                  <td class="number"><strong>{{ booking.amount_due|money }}</strong></td>
                </tr>
              {% endfor %}
            </tbody>
          </table>
        {% else %}
          <p class="muted">No bookings.</p>
        {% endif %}
      </section>
      <section class="card stack">
        <h2>Latest tickets</h2>
        {% for ticket in tickets %}
          <div class="row spread"><a href="/admin/tickets/{{ ticket.id }}">{{ ticket|subject }}</a>{{ ui.badge(ticket.status) }}</div>
        {% else %}
          <p class="muted">No tickets.</p>
        {% endfor %}
      </section>
    </div>
    <div class="stack">
      <dl class="card facts">
        {% call ui.fact("Phone") %}{{ user.phone|phone }}{% endcall %}
        {% if user.org_name %}{% call ui.fact("Contact") %}{{ user.name }}{% endcall %}{% endif %}
        {% if user.pin_code %}{% call ui.fact("PIN code") %}{{ user.pin_code }}{% endcall %}{% endif %}
        {% call ui.fact("Language") %}{{ user.language.name|title }}{% endcall %}
        {% call ui.fact("Joined") %}{{ user.created_at|moment }}{% endcall %}
        {% if worker_profile %}
          {% call ui.fact("Skill") %}{{ worker_profile.skill|label }}{% endcall %}
          {% call ui.fact("Rating") %}{{ rating(worker_profile.m_rating, worker_profile.rating_count) }}{% endcall %}
          {% call ui.fact("Days worked") %}{{ worker_profile.completed_days }}{% endcall %}
          {% call ui.fact("ID") %}
            {% if worker_profile.has_id_photo %}<a href="/admin/verifications/{{ user.id }}">View photo</a>{% endif %}
            {{ ui.badge(worker_profile.verification) }}
          {% endcall %}
        {% endif %}
        {% if seeker_profile %}
          {% call ui.fact("Rating") %}{{ rating(seeker_profile.seeker_rating, seeker_profile.rating_count) }}{% endcall %}
          {% if seeker_profile.on_time_percent is not none %}{% call ui.fact("Paid on time") %}{{ seeker_profile.on_time_percent }}%{% endcall %}{% endif %}
        {% endif %}
      </dl>
      {% if user.suspended_at and not user.deleted_at %}
        {% call ui.form("/users/%s/lift-suspension"|format(user.id), class="card stack") %}
          <h2>Suspended on {{ user.suspended_at|moment }}</h2>
          {{ ui.text_area("reason", "Reason for lifting it") }}
          <button class="button">Lift suspension</button>
        {% endcall %}
      {% elif not user.deleted_at and user.id != agent.id %}
        {% call ui.form("/users/%s/suspend"|format(user.id), class="card stack") %}
          <h2>Suspend this account</h2>
          <p class="muted">The user is signed out and cannot sign in. Open jobs close and applications are withdrawn. Bookings and wages stay.</p>
          {{ ui.text_area("reason", "Reason") }}
          <button class="button danger" data-confirmation="Suspend {{ user|name }}?">Suspend</button>
        {% endcall %}
      {% endif %}
    </div>
  </div>
  <section class="card stack">
    <div class="row spread"><h2>Agents' actions</h2><a href="/admin/audit?userId={{ user.id }}">See all</a></div>
    {% include "parts/audit_entries.html" %}
  </section>
{% endblock %}
