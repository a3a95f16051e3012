import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx

from tests.support.device import get_statuses
from tests.support.records import build_event, build_events
from tests.support.server import download_archive
from tests.support.stand_ins import stop_service
from tests.system.stack import create_email, wait_for_export


def push_one_at_a_time(device, events):
    for event in events:
        device.push("events", event)


def test_a_reader_that_polls_during_concurrent_pushes_misses_no_record(device):
    batches = [build_events(40) for _ in range(4)]
    pulled_ids, cursor, is_finished = [], "0", False

    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(push_one_at_a_time, device, batch) for batch in batches]
        while not is_finished:
            is_finished = all(writer.done() for writer in writers)
            page = device.pull("events", since=cursor)
            pulled_ids += [record["id"] for record in page["records"]]
            cursor = page["cursor"]

    assert sorted(pulled_ids) == sorted(event["id"] for batch in batches for event in batch)


def test_the_newest_of_concurrent_edits_wins(device):
    event = build_event()
    edits = [event | {"updatedAt": f"2027-01-10T09:00:{second:02}.000Z"} for second in range(24)]

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda edit: device.push("events", edit), edits))

    assert device.pull_all("events") == [edits[-1]]


def test_a_code_opens_one_session_under_concurrent_use(stack):
    email = create_email()
    stack.request_code(email)
    body = {"email": email, "code": stack.wait_for_code(email)}

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda _: stack.http.post("/auth/magic/verify", json=body), range(4)
        )

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_killing_the_api_workers_mid_push_loses_no_acknowledged_record(stack, device):
    acknowledged_events, interrupted_events = build_events(50), build_events(50)
    device.push("events", *acknowledged_events)

    with ThreadPoolExecutor() as executor, stack.lock_table("events", "SHARE") as wait_for_writer:
        push = executor.submit(device.push, "events", *interrupted_events)
        wait_for_writer()
        stack.api.kill_children()
    stack.api.wait_until_ready()

    assert isinstance(push.exception(), httpx.TransportError)
    assert set(get_statuses(device.push("events", *interrupted_events))) == {"applied"}
    assert device.pull_all("events") == acknowledged_events + interrupted_events


def test_restarting_postgresql_mid_push_loses_no_acknowledged_record(stack, device):
    acknowledged_events, interrupted_events = build_events(50), build_events(50)
    device.push("events", *acknowledged_events)

    with ThreadPoolExecutor() as executor, stack.lock_table("events", "SHARE") as wait_for_writer:
        push = executor.submit(device.post, "/sync/events", {"records": interrupted_events})
        wait_for_writer()
        with stop_service(stack.postgres):
            response = push.result()

    assert response.status_code == 503
    assert set(get_statuses(device.push("events", *interrupted_events))) == {"applied"}
    assert device.pull_all("events") == acknowledged_events + interrupted_events


def test_an_export_completes_after_its_worker_is_killed(stack, device):
    events = build_events(50)
    device.push("events", *events)
    export_id = uuid4()

    with stack.lock_table("bookmarks", "ACCESS EXCLUSIVE") as wait_for_reader:
        device.get("/export", exportId=export_id)
        wait_for_reader()
        stack.worker.stop()
    stack.worker.start()

    archive = download_archive(wait_for_export(device, export_id).json()["url"])
    assert json.loads(archive.read("evenwave-export.json"))["records"]["events"] == events
