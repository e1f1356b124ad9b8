{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% set path = "/verifications/%s"|format(user.id) %}
{% block title %}ID check{% endblock %}
{% block content %}
  {% call ui.header(user|name, "Check that the name on the ID is this one.", "verifications") %}
    {{ ui.badge(profile.verification) }}
  {% endcall %}
  <div class="columns with-sidebar">
    <div class="card stack">
      <div class="id-photo"><img id="id-photo" src="/admin{{ path }}/photo" alt="ID photo of {{ user|name }}"></div>
      <div class="row spread">
        <small>Your view of this photo is logged.</small>
        <span class="row">
          <button class="button secondary small" data-rotates="id-photo" aria-keyshortcuts="r">Rotate <kbd aria-hidden="true">R</kbd></button>
          <a class="button secondary small" href="/admin{{ path }}/photo" target="_blank">Full size</a>
        </span>
      </div>
    </div>
    <div class="stack">
      <section class="card stack">
        <h2>Decision</h2>
        <p class="muted">Accept a voter ID, a driving licence or a masked Aadhaar.</p>
        {% if profile.verification != "verified" %}
          {% call ui.form(path ~ "/approve") %}
            <input type="hidden" name="version" value="{{ version }}">
            <button class="button success spread" aria-keyshortcuts="a">Approve <kbd aria-hidden="true">A</kbd></button>
          {% endcall %}
        {% endif %}
        {% call ui.form(path ~ "/reject") %}
          <input type="hidden" name="version" value="{{ version }}">
          <h3>Or reject, because</h3>
          {% for reason in reasons %}
            <button class="button danger spread" name="reason" value="{{ reason }}" aria-keyshortcuts="{{ loop.index }}">{{ reason|label }} <kbd aria-hidden="true">{{ loop.index }}</kbd></button>
          {% endfor %}
        {% endcall %}
      </section>
      <dl class="card facts">
        {% call ui.fact("Worker") %}{{ ui.user_link(user) }}{% endcall %}
        {% call ui.fact("Skill") %}{{ profile.skill|label }}{% endcall %}
        {% call ui.fact("PIN code") %}{{ user.pin_code }}{% endcall %}
        {% if profile.id_submitted_at %}{% call ui.fact("Sent") %}{{ profile.id_submitted_at|moment }}{% endcall %}{% endif %}
        {% if profile.rejection_reason %}{% call ui.fact("Rejected") %}{{ profile.rejection_reason|label }}{% endcall %}{% endif %}
      </dl>
    </div>
  </div>
{% endblock %}
