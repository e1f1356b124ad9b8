{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% block title %}Wage rates{% endblock %}
{% block content %}
  {{ ui.header("Wage rates", "A job at or above its reference rate gets the Fair wage badge. Below it, the builder sees a warning.") }}
  <div class="queues">
    {% for rate in rates %}
      <div class="card">
        <h2>{{ rate.skill|label }}</h2>
        <p class="figure">{{ rate.rate_per_day|money }}</p>
        <small>a day, from {{ rate.effective_date|day }}</small>
      </div>
    {% endfor %}
  </div>
  {% call ui.form("/wage-rates", class="card stack narrow") %}
    <h2>Update a rate</h2>
    <label>Skill
      <select name="skill">
        {% for rate in rates %}<option value="{{ rate.skill }}">{{ rate.skill|label }}</option>{% endfor %}
      </select>
    </label>
    <div class="field-pair">
      <label>Rate per day (₹)<input name="ratePerDay" inputmode="numeric" required></label>
      <label>In force from<input name="effectiveDate" type="date" value="{{ today }}" max="{{ today }}" required></label>
    </div>
    {{ ui.text_area("reason", "Source of the new rate") }}
    <button class="button">Save rate</button>
  {% endcall %}
  <small>The first rates are the central government's Area C construction rates, as compiled by msmetools.com (CC BY 4.0).</small>
{% endblock %}
