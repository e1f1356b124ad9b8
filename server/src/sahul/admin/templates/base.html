{% import "parts/macros.html" as ui with context %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Sahul console</title>
    <link rel="icon" href="/admin/static/logo.svg">
    <link rel="stylesheet" href="/admin/static/layout.css">
    <link rel="stylesheet" href="/admin/static/components.css">
    <script type="module" src="/admin/static/console.js"></script>
  </head>
  <body class="{{ 'signed-in' if agent else 'signed-out' }}">
    {% if agent %}
      <aside class="sidebar">
        {{ ui.brand() }}
        <nav aria-label="Sections">
          {% for key, name in ui.section_names.items() %}
            {% set path = "/admin/" ~ ("" if key == "overview" else key) %}
            {% set is_current = request.url.path.split("/")[2] == path.split("/")[2] %}
            <a href="{{ path }}" {% if is_current %}aria-current="page"{% endif %}>{{ ui.icon(key) }}{{ name }}</a>
          {% endfor %}
        </nav>
        {% call ui.form("/sign-out", class="agent") %}
          <strong>{{ agent|name }}</strong>
          <button class="button secondary small">Sign out</button>
        {% endcall %}
      </aside>
    {% endif %}
    <main>
      {% if done_action %}
        <p class="notice green" role="status">{{ ui.icon("check") }}{{ done_action|label }}</p>
      {% endif %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
