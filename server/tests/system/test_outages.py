from uuid import uuid4

import pytest

from tests.support.device import PASSWORD
from tests.support.records import build_event
from tests.support.stand_ins import stop_service
from tests.system.processes import wait_until
from tests.system.stack import create_email, wait_for_export


def count_retries(stack):
    return stack.worker.log_path.read_text().count("task_will_retry")


@pytest.mark.parametrize("service_name", ["redis", "mail", "storage"])
def test_password_sign_in_and_sync_work_during_an_outage(stack, device, service_name):
    event = build_event()

    with stop_service(getattr(stack, service_name)):
        assert stack.try_password(device, PASSWORD).status_code == 200
        device.push("events", event)
        assert device.pull_all("events") == [event]


def test_actions_that_need_redis_say_that_it_is_down(stack, device):
    with stop_service(stack.redis):
        responses = [stack.request_code(create_email()), device.get("/export", exportId=uuid4())]

    assert [response.json()["code"] for response in responses] == ["service_unavailable"] * 2


def test_wrong_passwords_stay_limited_while_redis_is_down(stack, device):
    # Each of the two workers counts to 10 in its own memory.
    with stop_service(stack.redis):
        assert any(stack.try_password(device, "wrong").status_code == 429 for _ in range(21))


def test_an_export_requested_while_redis_was_down_completes(stack, device):
    export_id = uuid4()
    with stop_service(stack.redis):
        device.get("/export", exportId=export_id)

    assert wait_for_export(device, export_id).status_code == 200


def test_a_code_arrives_once_smtp_is_back(stack):
    email = create_email()
    retry_count = count_retries(stack)

    with stop_service(stack.mail):
        stack.request_code(email)
        wait_until(lambda: count_retries(stack) > retry_count)

    body = {"email": email, "code": stack.wait_for_code(email)}
    assert stack.http.post("/auth/magic/verify", json=body).status_code == 200


def test_an_export_completes_once_storage_is_back(stack, device):
    export_id = uuid4()
    retry_count = count_retries(stack)

    with stop_service(stack.storage):
        device.get("/export", exportId=export_id)
        wait_until(lambda: count_retries(stack) > retry_count)

    assert wait_for_export(device, export_id).status_code == 200


def test_answers_503_while_postgresql_is_down_and_then_recovers(stack, device):
    with stop_service(stack.postgres):
        responses = [device.get("/sync"), device.get("/health"), stack.try_password(device, "")]

    assert [response.status_code for response in responses] == [503] * 3
    assert device.get("/sync").status_code == 200
