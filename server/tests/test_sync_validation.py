import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from marshmallow import ValidationError

from evenwave.sync.batch_loader import BatchLoader
from evenwave.sync.tables import SYNCED_TABLES
from tests.support.device import get_statuses
from tests.support.records import build_event, build_events, build_record

INVALID_VALUES = {
    "profiles": [
        ("displayName", "x" * 81),
        ("diagnosis", "x" * 201),
        ("actionPlan", "x" * 2001),
        ("seizureAlertThresholdSec", 29),
    ],
    "medications": [
        ("name", " "),
        ("name", "x" * 81),
        ("strength", -1),
        ("strength", "5"),
        ("strength", True),
        ("strength", float("nan")),
        ("strength", 10**400),
        ("category", "daily"),
        ("articleUrl", "http://example.com"),
        ("articleUrl", "javascript:alert(1)"),
        ("startDate", "2027-02-30"),
        ("startDate", "1899-12-31"),
        ("endDate", "2025-12-31"),
    ],
    "schedule_slots": [
        ("timeOfDay", "24:00"),
        ("timeOfDay", "8:00"),
        ("weekdays", []),
        ("weekdays", [0]),
        ("weekdays", [True]),
        ("intervalDays", 366),
        ("doseAmount", 0),
    ],
    "schedule_stops": [("stoppedAt", None), ("medicationId", 7)],
    "dose_logs": [("status", "due"), ("amount", 1_000_001), ("feeling", 6)],
    "events": [
        ("id", "not-a-uuid"),
        ("deleted", "true"),
        ("updatedAt", "2027-01-10T08:00:00"),
        ("updatedAt", "0001-01-01T00:00:00+14:00"),
        ("startedAt", "2027-01-10T08:05:00.003Z"),
        ("timezone", "Mars/Olympus"),
        ("timezone", "../etc/passwd"),
        ("durationSec", 86_401),
        ("durationSec", -1),
        ("seizureCount", 0),
        ("deviceSwipe", 1),
        ("notes", "x" * 2001),
        ("notes", "a\x00b"),
        ("notes", "\ud83e"),
        ("notes", {"text": "nested"}),
        ("triggers", ["x"] * 31),
        ("triggers", ["x" * 41]),
        ("triggers", [["nested"]]),
        ("triggers", "stress"),
    ],
    "check_ins": [("mood", 2.7), ("stress", "3"), ("sleepHours", 24.5)],
    "bookmarks": [("articleId", "")],
}

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers(-1, 8) | st.floats(0, 8) | st.text(max_size=3),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(st.just("key"), values),
    max_leaves=3,
)


@pytest.mark.parametrize(
    ("table", "key", "value"),
    [(table, *case) for table, cases in INVALID_VALUES.items() for case in cases],
    ids=lambda value: ascii(value)[:24],
)
def test_rejects_an_invalid_value_and_names_its_field(device, table, key, value):
    (result,) = device.push(table, build_record(table, **{key: value}))

    assert (result["status"], list(result["errors"])) == ("rejected", [key])


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("notes", "🤕" * 2000),
        ("triggers", ["x" * 40] * 30),
        ("durationSec", 0),
        ("durationSec", 86_400),
        ("emergencyDose", 0),
        ("startedAt", "2027-01-10T08:05:00.002Z"),
        ("startedAt", "1900-01-01T00:00:00.000Z"),
    ],
    ids=lambda value: ascii(value)[:24],
)
def test_accepts_a_value_at_its_limit(device, key, value):
    device.push("events", build_event(**{key: value}))

    assert device.pull_all("events")[0][key] == value


def test_reports_every_invalid_field_with_its_limit(device):
    (result,) = device.push("events", build_event(notes="x" * 2001, triggers=["x" * 41] * 2))

    assert result["errors"] == {
        "notes": ["Use at most 2,000 characters."],
        "triggers": ["Use at most 40 characters."],
    }


@pytest.mark.parametrize("invalid_record", [None, 7, [], {}, {"id": "\ud83e"}], ids=ascii)
def test_an_invalid_record_blocks_no_other(device, invalid_record):
    first_event, last_event = build_events(2)

    results = device.push("events", first_event, invalid_record, last_event)

    assert get_statuses(results) == ["applied", "rejected", "applied"]
    assert device.pull_all("events") == [first_event, last_event]


def test_does_not_confuse_equal_values_of_different_types_in_a_batch(device):
    slots = [build_record("schedule_slots", weekdays=[day]) for day in (1, True, 1.0)]

    assert get_statuses(device.push("schedule_slots", *slots)) == ["applied"] + ["rejected"] * 2


def test_refuses_more_than_500_records(device):
    response = device.post("/sync/events", {"records": build_events(501)})

    assert response.status_code == 422
    assert response.json()["errors"] == {"records": ["Use at most 500 items."]}


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        (b"{", 400, "bad_request"),
        (b"\xff\xfe\xfd", 400, "bad_request"),
        (b"[" * 100_000, 400, "bad_request"),
        (b"9" * 5000, 400, "bad_request"),
        (b"null", 422, "validation_failed"),
        (b'{"records": {}}', 422, "validation_failed"),
        (b" " * (8 * 2**20 + 1), 413, "request_too_large"),
    ],
    ids=["cut", "not UTF-8", "deep", "long number", "null", "not a list", "large"],
)
def test_refuses_a_malformed_body(device, content, expected_status, expected_code):
    headers = {"Content-Type": "application/json"}

    response = device.request("POST", "/sync/events", content=content, headers=headers)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


@pytest.mark.parametrize("cursor", ["-1", "abc", "9" * 19, "2027-01-10T08:00:00Z"])
def test_refuses_a_malformed_cursor(device, cursor):
    assert device.get("/sync/events", since=cursor).status_code == 422


def try_loading(load, raw_record):
    try:
        return load(raw_record)
    except ValidationError as error:
        return error.messages


@pytest.mark.parametrize("table", SYNCED_TABLES, ids=lambda table: table.name)
@settings(max_examples=40)
@given(data=st.data())
def test_the_batch_loader_agrees_with_the_schema(table, data):
    record = build_record(table.name)
    keys = st.sampled_from(sorted(record))
    changes = data.draw(st.lists(st.tuples(keys, JSON_VALUES), min_size=1, max_size=10))
    raw_records = [record | {key: value} for key, value in changes]
    raw_records += [{key: record[key] for key in record if key != name} for name, _ in changes]
    loader = BatchLoader(table.input_schema)

    outcomes = [try_loading(loader.load, raw_record) for raw_record in raw_records]

    assert outcomes == [try_loading(table.input_schema.load, item) for item in raw_records]
