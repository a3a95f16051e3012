{% extends "pages/layout.html" %}
{% from "pages/field.html" import render_field %}
{% block title %}Check your email{% endblock %}
{% block content %}
<section>
  <p>We sent an 8-digit code to <strong>{{ email }}</strong>. It works for 15 minutes.</p>
  <form method="post" action="{{ url_for('pages.confirm_deletion') }}">
    <input type="hidden" name="email" value="{{ email }}" />
    {{ render_field("code", "Code", error, inputmode="numeric", autocomplete="one-time-code") }}
    <p class="notice">Your whole diary will be deleted at once. This can't be undone.</p>
    <button class="button destructive">Delete my account</button>
  </form>
  <form method="post" action="{{ url_for('pages.request_deletion_code') }}">
    <input type="hidden" name="email" value="{{ email }}" />
    <button class="button secondary">Send a new code</button>
  </form>
</section>
{% endblock %}
