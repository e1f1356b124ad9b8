{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% block title %}Report{% endblock %}
{% block content %}
  {% call ui.header("Report about %s"|format(reported|name), back_section="reports") %}
    {{ ui.badge(report.resolution|lower if report.resolved_at else "open") }}
  {% endcall %}
  <div class="columns with-sidebar">
    {% include "parts/chat.html" %}
    <div class="stack">
      <section class="card stack">
        <dl class="facts">
          {% call ui.fact("Reported") %}{{ ui.user_link(reported) }}{% endcall %}
          {% call ui.fact("By") %}{{ ui.user_link(reporter) }}{% endcall %}
          {% call ui.fact("For") %}{{ report.reason|label }}{% endcall %}
          {% call ui.fact("On") %}{{ report.created_at|moment }}{% endcall %}
        </dl>
        {% if report.note %}<p class="notice grey user-text">{{ report.note }}</p>{% endif %}
      </section>
      {% if not report.resolved_at %}
        {% call ui.form("/reports/%s/resolve"|format(report.id), class="card stack") %}
          <h2>Decision</h2>
          {{ ui.text_area("reason", "Reason") }}
          <button class="button secondary">Dismiss the report</button>
          {% if not reported.deleted_at %}
            <button class="button danger" name="suspendsUser" value="true" data-confirmation="Suspend {{ reported|name }}?">Suspend the user</button>
          {% endif %}
        {% endcall %}
      {% endif %}
    </div>
  </div>
{% endblock %}
