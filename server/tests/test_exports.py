import csv
import io
import json
from urllib.parse import parse_qs, urlsplit
from uuid import uuid4

import pytest

from evenwave.cleanup import delete_expired_data
from evenwave.exports import service, storage
from tests.support.records import (
    MEDICATION_ID,
    TABLES,
    build_event,
    build_events,
    build_feedback,
    build_record,
    build_tombstone,
)
from tests.support.stand_ins import stop_service


def read_json(archive):
    return json.loads(archive.read("evenwave-export.json"))


def read_csv(archive, name):
    text = archive.read(f"{name}.csv").decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def test_answers_202_until_the_archive_is_built(device):
    response = device.get("/export", exportId=uuid4())

    assert (response.status_code, response.json()) == (202, {"status": "pending"})


def test_polling_queues_one_build(server, device):
    export_id = uuid4()

    for _ in range(3):
        device.get("/export", exportId=export_id)

    assert len(server.take_queued_messages()) == 1


def test_polling_queues_a_lost_build_again(server, device, clock):
    export_id = uuid4()
    device.get("/export", exportId=export_id)
    server.take_queued_messages()
    clock.advance(seconds=30)

    device.get("/export", exportId=export_id)
    server.run_queued_tasks()

    assert device.get("/export", exportId=export_id).status_code == 200


def test_signs_a_download_url_that_lasts_5_minutes(server, device):
    query = parse_qs(urlsplit(server.build_export(device).json()["url"]).query)

    assert (query["X-Amz-Algorithm"], query["X-Amz-Expires"]) == (["AWS4-HMAC-SHA256"], ["300"])


def test_the_json_holds_every_record_as_sync_returns_it(server, device):
    device.fill_diary()
    device.push("events", *build_events(500))

    document = read_json(server.download_export(device))

    assert (document["format"], document["version"]) == ("evenwave-export", 1)
    assert document["records"] == {table: device.pull_all(table) for table in TABLES}


def test_the_json_holds_the_feedback(server, device):
    feedback = build_feedback()
    device.post("/feedback", feedback)

    assert read_json(server.download_export(device))["feedback"] == [feedback]


def test_leaves_out_deleted_records(server, device):
    event = build_event()
    device.push("events", event)
    device.push("events", build_tombstone(event))

    assert read_json(server.download_export(device))["records"]["events"] == []


@pytest.mark.parametrize("name", [*TABLES, "feedback"])
def test_has_a_csv_with_a_byte_order_mark_for_each_record_type(server, device, name):
    device.fill_diary()

    archive = server.download_export(device)

    assert archive.read(f"{name}.csv").startswith(b"\xef\xbb\xbf")
    assert len(read_csv(archive, name)) == 1


def test_keeps_a_long_note_in_one_cell(server, device):
    notes = 'Упал, "x"\n' * 200
    device.push("events", build_event(notes=notes))

    assert read_csv(server.download_export(device), "events")[0]["notes"] == notes


def test_names_the_medication_and_gives_the_local_time_of_a_dose(server, device):
    device.push("medications", build_record("medications", id=MEDICATION_ID))
    device.push("dose_logs", build_record("dose_logs"))

    (row,) = read_csv(server.download_export(device), "dose_logs")

    cells = [row[key] for key in ("localTime", "medicationName", "amount", "medicationUnit")]
    assert cells == ["2027-01-10 09:00:00", "Midazolam", "2.75", "mL"]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\tx", "\rx", " =1", "\uff1d1"])
def test_keeps_text_from_running_as_a_formula(server, device, text):
    device.push("events", build_event(notes=text, triggers=[text]))

    (row,) = read_csv(server.download_export(device), "events")

    assert row["notes"] == row["triggers"] == f"'{text}"


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (24, 0)])
def test_deletes_an_export_after_a_day(server, device, clock, hours, expected_count):
    server.build_export(device)
    clock.advance(hours=hours)

    delete_expired_data()

    assert len(server.list_stored_files()) == expected_count
    assert server.count_rows().get("exports", 0) == expected_count


def test_deletes_an_archive_that_has_no_row_after_a_day(server, clock):
    with server.app.app_context():
        storage.upload_archive(storage.build_key(uuid4(), uuid4()), io.BytesIO(b"archive"))
    clock.advance(hours=25)

    delete_expired_data()

    assert server.list_stored_files() == []


def test_says_so_when_storage_stays_down(server, device, storage_server):
    with stop_service(storage_server):
        response = server.build_export(device)

    assert (response.status_code, response.json()["code"]) == (503, "export_failed")


def test_limits_the_exports_of_one_day(device, monkeypatch):
    monkeypatch.setattr(service, "MAX_STORED_EXPORT_COUNT", 1)
    device.get("/export", exportId=uuid4())

    assert device.get("/export", exportId=uuid4()).status_code == 429
