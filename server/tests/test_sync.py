import pytest
from sqlalchemy import update

from evenwave.auth.models import User
from evenwave.database import db
from tests.support.device import get_statuses
from tests.support.records import (
    DIARY_TABLES,
    EARLIER,
    LATER,
    NOW,
    TABLES,
    build_event,
    build_events,
    build_record,
    build_tombstone,
)

FAR_FUTURE = "2199-01-01T00:00:00.000Z"


@pytest.mark.parametrize("table", DIARY_TABLES)
def test_returns_a_record_exactly_as_it_was_pushed(device, table):
    record = build_record(table)

    assert device.push(table, record) == [{"id": record["id"], "status": "applied"}]
    assert device.pull_all(table) == [record]


def test_fills_in_omitted_fields(device):
    required_keys = ("id", "updatedAt", "kind", "startedAt", "timezone")
    event = build_event()
    device.push("events", {key: event[key] for key in required_keys})

    (stored_event,) = device.pull_all("events")

    expected_defaults = {"seizureCount": 1, "triggers": [], "notes": "", "durationSec": None}
    assert stored_event.items() >= expected_defaults.items()


def test_normalizes_instants_to_utc_milliseconds(device):
    device.push("events", build_event(startedAt="2027-01-10T09:30:00.123999+05:30"))

    assert device.pull_all("events")[0]["startedAt"] == "2027-01-10T04:00:00.123Z"


def test_a_newer_edit_replaces_the_record(device):
    event = build_event()
    edit = event | {"updatedAt": LATER, "notes": "Edited", "durationSec": None}
    device.push("events", event)

    assert get_statuses(device.push("events", edit)) == ["applied"]
    assert device.pull_all("events") == [edit]


@pytest.mark.parametrize("updated_at", [EARLIER, NOW])
def test_an_edit_that_is_not_newer_gets_the_stored_record(device, updated_at):
    event = build_event()
    device.push("events", event)

    results = device.push("events", event | {"updatedAt": updated_at, "notes": "Edited"})

    assert results == [{"id": event["id"], "status": "stale", "record": event}]


def test_a_replay_changes_no_cursor(device):
    event = build_event()
    device.push("events", event)
    expected_cursors = device.get("/sync").json()

    device.push("events", event)

    assert device.get("/sync").json() == expected_cursors


def test_keeps_updated_at_from_a_clock_that_is_far_ahead(device):
    event = build_event(updatedAt=FAR_FUTURE, startedAt=FAR_FUTURE)
    device.push("events", event)

    assert device.pull_all("events") == [event]


def test_the_newest_of_one_id_in_a_batch_wins(device):
    event = build_event()
    newest = event | {"updatedAt": LATER, "notes": "Newest"}

    results = device.push("events", event, newest, event | {"id": event["id"].upper()})

    assert get_statuses(results) == ["applied", "applied", "stale"]
    assert [results[2]["record"]] == device.pull_all("events") == [newest]


def test_a_deletion_leaves_only_a_tombstone(server, device):
    event = build_event()
    device.push("events", event)

    device.push("events", event | build_tombstone(event))

    assert device.pull_all("events") == [build_tombstone(event)]
    assert "events" not in server.count_rows()


def test_an_older_copy_cannot_restore_a_deleted_record(device):
    event = build_event()
    device.push("events", build_tombstone(event))

    assert device.push("events", event)[0]["record"] == build_tombstone(event)


def test_an_older_deletion_loses_to_an_edit(device):
    event = build_event()
    device.push("events", event)

    assert device.push("events", build_tombstone(event, EARLIER))[0]["record"] == event


def test_a_newer_record_replaces_its_tombstone(device):
    check_in = build_record("check_ins")
    device.push("check_ins", build_tombstone(check_in, EARLIER))

    device.push("check_ins", check_in)

    assert device.pull_all("check_ins") == [check_in]


def test_a_tombstone_belongs_to_one_table(device):
    event = build_event()
    device.push("dose_logs", build_tombstone(event))

    device.push("events", event)

    assert device.pull_all("events") == [event]
    assert device.pull_all("dose_logs") == [build_tombstone(event)]


def test_pulls_only_the_changes_after_the_cursor(device):
    first_event, second_event = build_events(2)
    device.push("events", first_event)
    cursor = device.pull("events")["cursor"]
    device.push("events", second_event)

    assert device.pull("events", since=cursor)["records"] == [second_event]


def test_keeps_the_cursor_when_nothing_changed(device):
    device.push("events", build_event())
    cursor = device.pull("events")["cursor"]

    assert device.pull("events", since=cursor) == {
        "records": [],
        "cursor": cursor,
        "hasMore": False,
    }


@pytest.mark.parametrize(("extra_count", "expected_has_more"), [(0, False), (1, True)])
def test_pulls_500_records_a_page(device, extra_count, expected_has_more):
    device.push("events", *build_events(500))
    device.push("events", *build_events(extra_count))

    page = device.pull("events")

    assert (len(page["records"]), page["hasMore"]) == (500, expected_has_more)


def test_pages_through_records_and_tombstones_in_write_order(device):
    changes = [
        change for event in build_events(400) for change in (build_event(), build_tombstone(event))
    ]
    device.push("events", *changes[:500])
    device.push("events", *changes[500:])

    assert device.pull_all("events") == changes


def test_reports_the_cursor_at_which_each_pull_ends(device):
    device.push("medications", build_record("medications"))
    device.push("events", build_event(), build_tombstone(build_event()))

    cursors = device.get("/sync").json()["cursors"]

    assert cursors == {table: device.pull(table)["cursor"] for table in TABLES}


def test_a_cursor_from_before_a_restore_from_backup_misses_no_new_record(server, device):
    device.push("events", build_event())
    cursor = device.pull("events")["cursor"]
    with server.app.app_context():
        db.session.execute(update(User).values(revision=0))
        db.session.commit()
    event = build_event()

    device.push("events", event)

    assert device.pull("events", since=cursor)["records"] == [event]


def test_updates_every_field_of_the_profile_except_its_email(device):
    profile = build_record("profiles", id=device.profile["id"], updatedAt=FAR_FUTURE)

    device.push("profiles", profile | {"email": "other@example.com"})

    assert device.pull_all("profiles") == [profile | {"email": device.profile["email"]}]


def test_refuses_to_delete_the_profile(device):
    results = device.push("profiles", build_tombstone(device.profile, FAR_FUTURE))

    assert get_statuses(results) == ["rejected"]
    assert device.pull_all("profiles") == [device.profile]
