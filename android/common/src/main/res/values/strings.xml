<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="next_dose">Next dose</string>
    <string name="dose_due">Dose due</string>
    <string name="dose_caption_with_more">%1$s, then %2$d more</string>
    <string name="no_doses">No doses coming up</string>
    <string name="open_to_update">Open Evenwave on your phone to update</string>
    <string name="mark_dose_taken">Mark dose taken</string>
    <string name="no_seizures_logged_today">No seizures logged today</string>
    <string name="none_logged">None logged</string>
    <string name="last_seizure_at">Last at %1$s</string>
    <string name="save_failed">That wasn’t saved. Please try again.</string>
    <plurals name="seizure_count_today">
        <item quantity="one">%d seizure today</item>
        <item quantity="other">%d seizures today</item>
    </plurals>
</resources>
