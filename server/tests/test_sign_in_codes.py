import pytest
from sqlalchemy import select

from evenwave.auth.models import SignInCode
from evenwave.database import db
from tests.support.server import EMAIL

WRONG_CODE = "wrong"


def test_creates_no_account_before_the_code_is_verified(server):
    server.obtain_code()

    assert server.count_rows() == {"sign_in_codes": 1}


def test_answers_a_request_the_same_way_with_and_without_an_account(server, device):
    known = server.post("/auth/magic/request", email=EMAIL)
    unknown = server.post("/auth/magic/request", email="nobody@example.com")

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text) == (202, "{}\n")


def test_signs_up_with_an_empty_profile(server):
    body = server.verify_code(server.obtain_code()).json()

    assert body["isNewUser"] is True
    assert body["profile"].items() >= {"email": EMAIL, "displayName": "", "timezone": "UTC"}.items()


def test_signs_in_to_the_same_account_whatever_the_case_and_spacing(server, device):
    body = server.verify_code(server.obtain_code(" Sam@Example.COM "), "SAM@example.com ").json()

    assert (body["isNewUser"], body["profile"]["id"]) == (False, device.profile["id"])


def test_mails_a_link_with_the_address_and_code_in_its_fragment(server):
    code = server.obtain_code("sam+diary@example.com")

    link = f"{server.app.config['PUBLIC_URL']}/open#email=sam%2Bdiary%40example.com&code={code}"
    assert link in server.mailbox.messages[0]["text"].splitlines()


def test_stores_only_a_hash_of_the_code(server):
    code = server.obtain_code()

    with server.app.app_context():
        assert code not in db.session.scalars(select(SignInCode.code_hash)).one()


def test_refuses_a_code_that_was_used(server):
    code = server.obtain_code()
    server.verify_code(code)

    response = server.verify_code(code)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_refuses_the_code_of_another_address(server):
    server.obtain_code()

    assert server.verify_code(server.obtain_code("alex@example.com")).status_code == 401


def test_refuses_a_code_that_a_newer_one_replaced(server):
    first_code = server.obtain_code()
    server.obtain_code()

    assert server.verify_code(first_code).status_code == 401


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
def test_expires_a_code_after_15_minutes(server, clock, minutes, expected_status):
    code = server.obtain_code()
    clock.advance(minutes=minutes)

    assert server.verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_disables_a_code_after_5_wrong_tries(server, failure_count, expected_status):
    code = server.obtain_code()
    for _ in range(failure_count):
        server.verify_code(WRONG_CODE)

    assert server.verify_code(code).status_code == expected_status


def test_keeps_the_code_valid_when_the_password_is_too_short(server):
    code = server.obtain_code()

    refusal = server.verify_code(code, password="short")

    assert refusal.json()["errors"] == {"password": ["Use at least 8 characters."]}
    assert server.verify_code(code).status_code == 200


def test_mails_no_code_that_expired_in_the_queue(server, clock):
    server.post("/auth/magic/request", email=EMAIL)
    clock.advance(minutes=15)

    server.run_queued_tasks()

    assert server.mailbox.messages == []


@pytest.mark.parametrize(
    "email",
    ["", "sam", "a@example.com\r\nBcc: b@example.com", '"a,b"@example.com', "é@example.com", 7],
)
def test_refuses_an_invalid_address(server, email):
    response = server.post("/auth/magic/request", email=email)

    assert (response.status_code, list(response.json()["errors"])) == (422, ["email"])


def test_creates_no_account_when_an_existing_one_is_required(server):
    response = server.verify_code(server.obtain_code(EMAIL), requiresAccount=True)

    assert (response.status_code, response.json()["code"]) == (404, "account_not_found")
    assert server.verify_code(server.obtain_code(EMAIL)).json()["isNewUser"]


def test_does_not_reveal_a_missing_account_without_the_code(server):
    assert server.verify_code("00000000", requiresAccount=True).status_code == 401
