{% set section_names = {
  "overview": "Overview",
  "verifications": "ID checks",
  "disputes": "Disputes",
  "tickets": "Tickets",
  "payouts": "Reward payouts",
  "reports": "Reported users",
  "users": "Find a user",
  "wage-rates": "Wage rates",
  "audit": "Audit log",
} %}

{% set status_tones = {
  "active": "green", "paid": "green", "present": "green", "verified": "green",
  "half": "amber", "open": "amber", "pending": "amber",
  "absent": "red", "failed": "red", "rejected": "red", "suspended": "red",
  "answered": "blue", "upcoming": "blue",
} %}

{% macro icon(name) %}
  <svg class="icon" aria-hidden="true"><use href="/admin/static/icons.svg#{{ name }}"></use></svg>
{% endmacro %}

{% macro brand() %}
  <div class="brand">
    <img src="/admin/static/logo.svg" alt="">
    <span><strong>Sahul</strong><small>Agents' console</small></span>
  </div>
{% endmacro %}

{% macro badge(status) %}
  <span class="badge {{ status_tones.get(status, 'grey') }}">{{ status|label }}</span>
{% endmacro %}

{% macro header(title, subtitle="", back_section=none) %}
  <header class="page-header">
    <div>
      {% if back_section %}
        <a class="back" href="/admin/{{ back_section }}">{{ icon("back") }}{{ section_names[back_section] }}</a>
      {% endif %}
      <h1>{{ title }}</h1>
      {% if subtitle %}<p class="muted">{{ subtitle }}</p>{% endif %}
    </div>
    {% if caller is defined %}{{ caller() }}{% endif %}
  </header>
{% endmacro %}

{% macro form(action, class="stack") %}
  <form method="post" action="/admin{{ action }}" class="{{ class }}">
    <input type="hidden" name="csrfToken" value="{{ csrf_token }}">
    {{ caller() }}
    <p class="notice red" role="alert" hidden></p>
  </form>
{% endmacro %}

{% macro text_area(name, label, rows=2) %}
  <label>{{ label }}<textarea name="{{ name }}" rows="{{ rows }}" maxlength="4000" required></textarea></label>
{% endmacro %}

{% macro user_link(user) -%}
  <a href="/admin/users/{{ user.id }}">{{ user|name }}</a>
{%- endmacro %}

{% macro fact(name) %}
  <div><dt>{{ name }}</dt><dd>{{ caller() }}</dd></div>
{% endmacro %}

{% macro empty(icon_name, title, message) %}
  <div class="card empty">
    <span class="tile orange">{{ icon(icon_name) }}</span>
    <h2>{{ title }}</h2>
    <p class="muted">{{ message }}</p>
  </div>
{% endmacro %}

{% macro pager(next_cursor, next_label="Next page", first_label="First page", parameter="cursor") %}
  {% set url = request.url.remove_query_params([parameter, "done"]) %}
  {% if next_cursor or parameter in request.query_params %}
    <nav class="row" aria-label="Pages">
      {% if parameter in request.query_params %}
        <a class="button secondary small" href="?{{ url.query }}">{{ first_label }}</a>
      {% endif %}
      {% if next_cursor %}
        <a class="button secondary small" href="?{{ url.include_query_params(**{parameter: next_cursor}).query }}">{{ next_label }}</a>
      {% endif %}
    </nav>
  {% endif %}
{% endmacro %}

{% macro bubble(sender, body, created_at, is_own=false, photo_id=none) %}
  <li class="bubble {{ 'own' if is_own }}">
    {% if photo_id %}
      <a href="/admin/chat-photos/{{ photo_id }}" target="_blank"><img src="/admin/chat-photos/{{ photo_id }}" alt="Photo from {{ sender|name }}"></a>
    {% endif %}
    <p class="user-text">{{ body if body or photo_id else "Erased with the account." }}</p>
    <small>{{ sender|name }} · {{ created_at|moment }}</small>
  </li>
{% endmacro %}
