{% extends "pages/layout.html" %}
{% block title %}Continue in the app{% endblock %}
{% block content %}
<section id="complete-link" hidden>
  <p>If Evenwave is on this phone, open it to continue as <strong id="email"></strong>.</p>
  <a class="button" id="app-link">Open Evenwave</a>
  <h2>On another device?</h2>
  <p>Type this code into the app. It works once, for 15 minutes.</p>
  <p class="code" id="code"></p>
</section>
<section id="incomplete-link">
  <p>Open Evenwave on your phone and type in the 8-digit code from the email.</p>
</section>
<script type="module" src="{{ url_for('static', filename='open.js') }}"></script>
{% endblock %}
