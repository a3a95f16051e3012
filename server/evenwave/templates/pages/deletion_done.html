{% extends "pages/layout.html" %}
{% block title %}{{ "Your account is deleted" if had_account else "No account found" }}{% endblock %}
{% block content %}
<section>
  {% if had_account %}
  <p>Your diary, profile and exports have been erased from our server.</p>
  <p class="notice">
    Evenwave's reminders will stop. If you rely on them, please set up another way to remember
    your medication.
  </p>
  {% else %}
  <p>No Evenwave account uses this email address, so there was nothing to delete.</p>
  <a class="button secondary" href="{{ url_for('pages.show_deletion_form') }}">Try another address</a>
  {% endif %}
</section>
{% endblock %}
