{% extends "pages/layout.html" %}
{% block title %}Your privacy{% endblock %}
{% block content %}
<section>
  <h2>In short</h2>
  <p>
    Your diary is yours. We store it so that it is backed up and the same on each of your phones.
    Evenwave has no advertising, analytics or tracking, and we don't sell your data.
  </p>
</section>
<section>
  <h2>What we store</h2>
  <dl>
    <dt>Your account</dt>
    <dd>
      Your email address, a one-way hash of your password, and each signed-in phone's label and
      when it was last used.
    </dd>
    <dt>Your profile</dt>
    <dd>
      Your time zone and whatever you add: name, diagnosis, date of birth, phone number, emergency
      contact and action plan.
    </dd>
    <dt>Your diary</dt>
    <dd>Medications, schedules, doses, seizures, other events, check-ins and bookmarks.</dd>
    <dt>Feedback</dt>
    <dd>What you send us, with your email address and the app's version.</dd>
  </dl>
</section>
<section>
  <h2>What stays on your phone</h2>
  <p>
    Reminders, insights and reports are made on your phone, which keeps its own encrypted copy of
    the diary. A report goes only where you share it.
  </p>
  <p>
    If you connect your phone's health store, Evenwave reads your sleep to suggest it in a
    check-in, and writes seizures there where the phone supports it. Sleep reaches our server only
    when you save it in a check-in.
  </p>
</section>
<section>
  <h2>Who else handles it</h2>
  <p>
    Anyone who signs in to your account sees the whole diary. You can sign out any phone from
    Profile. The companies that host our server hold the data for us, and our email provider sees
    your address and the messages we send to it.
  </p>
  <p>Opening an article's source visits that website, which has its own privacy policy.</p>
</section>
<section>
  <h2>How long we keep it</h2>
  <dl>
    <dt>Diary and profile</dt>
    <dd>
      Until you delete them. Of a deleted entry we keep only its identifier and the time, so that
      your other phones remove it too.
    </dd>
    <dt>A deleted account</dt>
    <dd>Only a one-way code with no name or address, so that your other phones erase their copy.</dd>
    <dt>Exports</dt>
    <dd>One day.</dd>
    <dt>Backups</dt>
    <dd>Up to 30 days, so deleted data is gone from them within that time.</dd>
    <dt>Network address</dt>
    <dd>About an hour after a sign-in attempt, to stop password guessing.</dd>
  </dl>
</section>
<section>
  <h2>Your choices</h2>
  <p>
    You can correct or delete any entry, export everything, or delete your account from Profile in
    the app. For anything else, write to
    <a href="mailto:{{ config.CONTACT_EMAIL }}">{{ config.CONTACT_EMAIL }}</a>.
  </p>
  <a class="button secondary" href="{{ url_for('pages.show_deletion_form') }}">Delete your account</a>
</section>
{% endblock %}
