{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% block title %}Dispute{% endblock %}
{% block content %}
  {% set period = "%s – %s"|format(booking.start_date|day("d MMM"), booking.end_date|day) %}
  {% call ui.header(ticket|subject, [site.name, booking.role|label, period, booking.status|label]|join(" · "), "disputes") %}
    {% include "parts/ticket_status.html" %}
  {% endcall %}
  <dl class="card summary">
    {% call ui.fact("Worker") %}{{ ui.user_link(worker) }}<small>{{ worker.phone|phone }}</small>{% endcall %}
    {% call ui.fact("Builder") %}{{ ui.user_link(seeker) }}<small>{{ seeker.phone|phone }}</small>{% endcall %}
    {% call ui.fact("Earned") %}{{ booking.earned_amount|money }}<small>{{ booking.present_days }} full, {{ booking.half_days }} half at {{ booking.rate_per_day|money }}</small>{% endcall %}
    {% call ui.fact("Paid") %}{{ booking.paid_amount|money }}<small>{{ booking.pending_amount|money }} pending</small>{% endcall %}
    {% call ui.fact("Advance" if booking.advance_amount else "Amount due") %}<span class="figure">{{ (booking.advance_amount or booking.amount_due)|money }}</span>{% endcall %}
  </dl>
  <div class="columns">
    {% include "parts/conversation.html" %}
    {% include "parts/attendance.html" %}
    <div class="stack">
      {% include "parts/payments.html" %}
      {% include "parts/chat.html" %}
    </div>
  </div>
  {% if entries %}
    <section class="card stack">
      <h2>Corrections to this booking</h2>
      {% include "parts/audit_entries.html" %}
    </section>
  {% endif %}
{% endblock %}
