{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% block title %}Find a user{% endblock %}
{% block content %}
  {{ ui.header("Find a user", "See an account's bookings and tickets, or suspend it.") }}
  {% call ui.form("/users/lookup", class="card stack narrow") %}
    <label>Mobile number<input name="phone" type="tel" autocomplete="off" required autofocus></label>
    <button class="button">Find</button>
  {% endcall %}
{% endblock %}
