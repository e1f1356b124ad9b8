{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% set queue_tones = {"verifications": "blue", "disputes": "red", "tickets": "amber", "payouts": "green", "reports": "violet"} %}
{% block title %}Overview{% endblock %}
{% block content %}
  {% set total = queues|sum(attribute="size") %}
  <header class="hero">
    <p>Namaste, {{ agent|name }}</p>
    <h1>{{ "%d waiting for an agent"|format(total) if total else "Nobody is waiting" }}</h1>
  </header>
  <div class="queues">
    {% for queue in queues %}
      <a class="card stack" href="/admin/{{ queue.section }}">
        <span class="row">
          <span class="tile {{ queue_tones[queue.section] }}">{{ ui.icon(queue.section) }}</span>
          <strong class="figure">{{ queue.size }}</strong>
        </span>
        <h2>{{ ui.section_names[queue.section] }}</h2>
        {% if queue.oldest_at %}
          <span class="badge {{ 'red' if queue.is_overdue else 'grey' }}">Oldest: {{ queue.oldest_at|age }}</span>
        {% else %}
          <span class="badge green">All done</span>
        {% endif %}
      </a>
    {% endfor %}
  </div>
  <section class="card stack">
    <div class="row spread"><h2>Recent actions</h2><a href="/admin/audit">See all</a></div>
    {% include "parts/audit_entries.html" %}
  </section>
{% endblock %}
