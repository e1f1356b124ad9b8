{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <div class="card stack">
    {{ ui.brand() }}
    <h1>{{ "Enter the code" if phone else "Sign in" }}</h1>
    {% call ui.form("/sign-in" if phone else "/sign-in/code") %}
      <input type="hidden" name="next" value="{{ next }}">
      {% if phone %}
        <p class="muted">We sent it by SMS to {{ phone|phone }}.</p>
        <input type="hidden" name="phone" value="{{ phone }}">
        <label>Code<input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus></label>
        <button class="button">Sign in</button>
        <a href="/admin/sign-in?next={{ next|urlencode }}">Change the number or get a new code</a>
      {% else %}
        <p class="muted">For Sahul's support agents. Workers and builders use the app.</p>
        <label>Mobile number<input name="phone" type="tel" autocomplete="tel-national" required autofocus></label>
        <button class="button">Send code</button>
      {% endif %}
    {% endcall %}
  </div>
{% endblock %}
