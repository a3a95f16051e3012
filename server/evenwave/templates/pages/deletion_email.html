{% extends "pages/layout.html" %}
{% from "pages/field.html" import render_field %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<section>
  <h2>What is deleted</h2>
  <ul>
    <li>Your seizures, other events and check-ins</li>
    <li>Your medications, schedules and doses</li>
    <li>Your profile, bookmarks, feedback and exports</li>
  </ul>
  <p>
    Each signed-in phone erases its copy and <strong>stops its medication reminders</strong> the
    next time it connects. This can't be undone, so if you want to keep your diary, export it from
    Profile in the app first.
  </p>
</section>
<section>
  <h2>Confirm that it's you</h2>
  <p>We'll email you a code. Nothing is deleted until you enter it.</p>
  <form method="post" action="{{ url_for('pages.request_deletion_code') }}">
    {{ render_field("email", "Email", error, email, type="email", autocomplete="email") }}
    <button class="button">Email me a code</button>
  </form>
</section>
{% endblock %}
