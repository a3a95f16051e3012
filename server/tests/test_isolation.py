import json
from uuid import uuid4

import pytest

from tests.support.device import get_statuses
from tests.support.records import (
    DIARY_TABLES,
    EARLIER,
    LATER,
    build_event,
    build_feedback,
    build_record,
    build_tombstone,
)


@pytest.mark.parametrize("table", DIARY_TABLES)
def test_a_user_pulls_nothing_of_another(device, other_user_device, table):
    other_user_device.push(table, build_record(table), build_tombstone(build_record(table)))

    assert device.pull_all(table) == []
    assert device.get("/sync").json()["cursors"][table] == "0"


@pytest.mark.parametrize("table", DIARY_TABLES)
def test_a_user_cannot_edit_or_delete_the_record_of_another(device, other_user_device, table):
    record = build_record(table)
    other_user_device.push(table, record)

    device.push(table, record | {"userId": other_user_device.profile["id"]})
    device.push(table, build_tombstone(record, LATER))

    assert other_user_device.pull_all(table) == [record]


def test_a_conflict_never_reveals_the_record_of_another(device, other_user_device):
    event = build_event()
    other_user_device.push("events", event)

    assert get_statuses(device.push("events", event | {"updatedAt": EARLIER})) == ["applied"]


def test_a_user_pulls_only_their_own_profile(device, other_user_device):
    assert device.pull_all("profiles") == [device.profile]


def test_a_user_cannot_push_the_profile_of_another(device, other_user_device):
    (result,) = device.push("profiles", other_user_device.profile)

    assert (result["status"], list(result["errors"])) == ("rejected", ["id"])


def test_a_user_cannot_revoke_the_session_of_another(device, other_user_device):
    assert device.delete(f"/sessions/{other_user_device.get_session_id()}").status_code == 404
    assert other_user_device.get("/sync").status_code == 200


def test_an_export_id_opens_only_its_owners_export(server, device, other_user_device):
    export_id = uuid4()
    other_user_device.get("/export", exportId=export_id)
    server.run_queued_tasks()

    assert device.get("/export", exportId=export_id).status_code == 202


def test_an_export_holds_nothing_of_another_user(server, device, other_user_device):
    other_user_device.fill_diary()

    document = json.loads(server.download_export(device).read("evenwave-export.json"))

    assert document["records"] == {"profiles": [device.profile]} | {t: [] for t in DIARY_TABLES}
    assert document["feedback"] == []


def test_two_users_can_send_feedback_with_one_id(server, device, other_user_device):
    feedback = build_feedback()

    other_user_device.post("/feedback", feedback)
    device.post("/feedback", feedback)

    assert server.count_rows()["feedback"] == 2
