{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% block title %}That did not work{% endblock %}
{% block content %}
  <div class="card empty">
    <span class="tile red">{{ ui.icon("disputes") }}</span>
    <h1>That did not work</h1>
    <p id="error-message">{{ message }}</p>
    <a class="button" href="/admin/">Go to the overview</a>
  </div>
{% endblock %}
