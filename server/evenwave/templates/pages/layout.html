<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Evenwave</title>
    <link rel="icon" href="{{ url_for('static', filename='icon.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='pages.css') }}" />
  </head>
  <body>
    <header>
      <div class="column">
        <p class="brand">
          <img src="{{ url_for('static', filename='icon.svg') }}" alt="" width="40" height="40" />
          Evenwave
        </p>
        <h1>{{ self.title() }}</h1>
      </div>
    </header>
    <main class="column">{% block content %}{% endblock %}</main>
    <footer class="column">
      <nav>
        <a href="{{ url_for('pages.show_privacy') }}">Privacy</a>
        <a href="{{ url_for('pages.show_deletion_form') }}">Delete account</a>
        <a href="mailto:{{ config.CONTACT_EMAIL }}">Contact</a>
      </nav>
      <p>Evenwave does not give medical advice.</p>
    </footer>
  </body>
</html>
