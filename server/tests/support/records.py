"""Builders of valid wire records, with every field at a value that is not its default."""

from uuid import uuid4

EARLIER = "2027-01-10T08:00:00.001Z"
NOW = "2027-01-10T08:00:00.002Z"
LATER = "2027-01-10T08:00:00.003Z"
MEDICATION_ID = "6f1c0a52-3b5e-4d0f-9a57-0c1f5b7e2a11"
SERIES_ID = "0b6d3f9e-8c44-4a2b-b1d3-7e5a9c2f4d22"

FIELDS_BY_TABLE = {
    "profiles": {
        "displayName": "Łukasz Erdős",
        "diagnosis": "Focal epilepsy",
        "timezone": "Asia/Calcutta",
        "createdAt": "2020-02-29T23:59:59.999Z",
        "phone": "+44 7700 900123",
        "dateOfBirth": "1990-05-17",
        "emergencyContactName": "Ada",
        "emergencyContactPhone": "07700 900456",
        "actionPlan": "Time it.\nCall after 5 minutes.",
        "seizureAlertThresholdSec": 180,
    },
    "medications": {
        "name": "Midazolam",
        "strength": 2.75,
        "unit": "mL",
        "category": "emergency",
        "archived": True,
        "startDate": "2026-01-01",
        "endDate": "2027-06-30",
        "createdAt": EARLIER,
        "articleUrl": "https://example.com/midazolam",
        "concentrationMgPerMl": 0.125,
        "supplyAmount": 1000.5,
        "supplyCountedAt": EARLIER,
        "expiryDate": "2028-01-31",
    },
    "schedule_slots": {
        "medicationId": MEDICATION_ID,
        "seriesId": SERIES_ID,
        "startDate": "2027-01-10",
        "timeOfDay": "00:00",
        "timezone": "Australia/Lord_Howe",
        "weekdays": [1, 3, 7],
        "intervalDays": 2,
        "anchorDate": "2027-01-08",
        "doseAmount": 0.1,
    },
    "schedule_stops": {
        "medicationId": MEDICATION_ID,
        "seriesId": SERIES_ID,
        "stoppedAt": EARLIER,
        "resumedAt": LATER,
    },
    "dose_logs": {
        "medicationId": MEDICATION_ID,
        "slotId": SERIES_ID,
        "seriesId": SERIES_ID,
        "localDate": "2027-01-10",
        "timezone": "Europe/Berlin",
        "scheduledAt": EARLIER,
        "actedAt": NOW,
        "status": "taken",
        "amount": 2.75,
        "feeling": 4,
        "sideEffects": ["dizziness", 'a "quoted", {braced} tag', "NULL"],
        "eventId": SERIES_ID,
        "deviceLabel": "Sam's phone",
    },
    "events": {
        "kind": "seizure",
        "startedAt": EARLIER,
        "timezone": "Asia/Kathmandu",
        "durationSec": 102,
        "seizureType": "tonic_clonic",
        "seizureCount": 3,
        "deviceSwipe": True,
        "emergencyMedId": MEDICATION_ID,
        "emergencyDose": 2,
        "triggers": ["stress", "poor sleep"],
        "sideEffects": ["headache"],
        "notes": 'Упал, "ушиб" 🤕\nback\\slash',
        "isDuringSleep": False,
        "hasInjury": True,
        "source": "watch",
        "deviceLabel": "Watch",
    },
    "check_ins": {
        "date": "2027-01-10",
        "mood": 1,
        "sleepHours": 7.25,
        "sleepQuality": 3,
        "stress": 5,
        "diet": "Skipped lunch",
        "tags": ["travel"],
    },
    "bookmarks": {"articleId": "first-aid"},
}
TABLES = list(FIELDS_BY_TABLE)
DIARY_TABLES = [table for table in TABLES if table != "profiles"]


def build_record(table, /, **overrides):
    version = {"id": str(uuid4()), "updatedAt": NOW, "deleted": False}
    return version | FIELDS_BY_TABLE[table] | overrides


def build_event(**overrides):
    return build_record("events", **overrides)


def build_events(count):
    return [build_event() for _ in range(count)]


def build_tombstone(record, updated_at=LATER):
    return {"id": record["id"], "updatedAt": updated_at, "deleted": True}


def build_feedback(**overrides):
    feedback = {"message": "Thank you", "rating": 5, "appVersion": "1.0.0", "sentAt": NOW}
    return {"id": str(uuid4())} | feedback | overrides
