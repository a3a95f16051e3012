{% extends "pages/layout.html" %}
{% block title %}That didn't work{% endblock %}
{% block content %}
<section>
  <p role="alert">{{ message }}</p>
  <a class="button secondary" href="{{ url_for('pages.show_deletion_form') }}">Start again</a>
</section>
{% endblock %}
