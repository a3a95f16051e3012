<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Not in :common, where react-native-blob-util's string of this name would replace it. -->
    <string name="app_name">Evenwave</string>
    <string name="widget_label">Today</string>
    <string name="widget_description">See your next dose, mark it taken and log a seizure.</string>
    <string name="widget_signed_out">Sign in to see your day</string>
    <string name="seizures_today">Seizures today</string>
    <string name="log_seizure_now">Log seizure now</string>
    <string name="seizure_logged">Seizure logged</string>
    <string name="dose_marked">Dose marked as taken</string>
    <string name="sign_in_first">Sign in first</string>
    <string name="health_rationale_title">How Evenwave uses Health Connect</string>
    <string name="health_rationale_body">Evenwave reads last night’s sleep to suggest it in your daily check-in. The hours become part of your diary, and are stored with your account, only when you save that check-in.\n\nEvenwave writes the seizures that you log to your medical records, marked as self-reported. Editing or deleting a seizure changes that record too.\n\nYour health data is never sold or used for advertising. You can turn this off at any time in Profile, and the diary keeps working.</string>
</resources>
