<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Evenwave</string>
    <string name="signed_out">Open Evenwave on your phone and sign in.</string>
    <string name="seizure_started">Seizure started</string>
    <string name="seizure_stopped">Seizure stopped</string>
    <string name="other_options">Other options</string>
    <string name="end_timer">End the timer</string>
    <string name="save_without_duration">Save without a duration</string>
    <string name="discard">Discard</string>
    <string name="threshold_caption">Alert at %1$s</string>
    <string name="threshold_exceeded">Over %1$s. Follow the action plan or call for help.</string>
    <string name="pending_notice">Saved here until your phone is near</string>
</resources>
