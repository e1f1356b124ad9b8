{% import "parts/macros.html" as ui with context %}
<section class="card stack" aria-label="Attendance">
  <h2>Attendance and check-ins</h2>
  {% if days %}
    <ol class="records">
      {% for day in days %}
        {% set row = attendance_by_date.get(day) %}
        <li class="{{ 'highlighted' if day == ticket.date }}">
          <div class="row spread"><strong>{{ day|day("EEE, d MMM") }}</strong>{{ ui.badge(row.mark if row and row.mark else "not_marked") }}</div>
          {% if row and row.check_in_at %}
            <small>Checked in {{ row.check_in_at|moment }}{{ ", %d m from the site"|format(row.check_in_distance_meters) if row.check_in_distance_meters is not none }}</small>
          {% elif day == ticket.date %}
            <small>No check-in</small>
          {% endif %}
          {% for change in changes if change.date == day and change.source != "check_in" %}
            <small>{{ change.source|label }}: {{ change.mark|label }}, {{ change.marked_at|moment }}</small>
          {% endfor %}
        </li>
      {% endfor %}
    </ol>
    {% if earlier_day or later_day %}
      <nav class="row" aria-label="Days">
        {% if earlier_day %}<a class="button secondary small" href="?day={{ earlier_day }}">Earlier days</a>{% endif %}
        {% if later_day %}<a class="button secondary small" href="?day={{ later_day }}">Later days</a>{% endif %}
      </nav>
    {% endif %}
    {% call ui.form("/disputes/%s/attendance"|format(ticket.id), class="stack correction") %}
      <div class="field-pair">
        <label>Day
          <select name="date">
            {% for day in days %}<option value="{{ day }}" {{ "selected" if day == ticket.date }}>{{ day|day("EEE, d MMM") }}</option>{% endfor %}
          </select>
        </label>
        <label>Correct mark
          <select name="mark">
            {% for mark in marks %}<option value="{{ mark }}">{{ mark|label }}</option>{% endfor %}
          </select>
        </label>
      </div>
      {{ ui.text_area("reason", "Reason") }}
      <button class="button secondary">Correct attendance</button>
    {% endcall %}
  {% else %}
    <p class="muted">The booking has not started.</p>
  {% endif %}
</section>
