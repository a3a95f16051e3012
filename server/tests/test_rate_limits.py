import pytest

from tests.support.device import PASSWORD
from tests.support.server import EMAIL


@pytest.fixture
def set_limit(app, monkeypatch):
    return lambda name, rate: monkeypatch.setitem(app.config, f"RATE_LIMIT_{name}", rate)


def request_codes(server, emails):
    return [server.post("/auth/magic/request", email=email) for email in emails]


def get_status_codes(responses):
    return [response.status_code for response in responses]


def test_allows_5_code_requests_an_hour_for_an_address_in_any_case(server):
    responses = request_codes(server, [EMAIL] * 5 + [EMAIL.upper(), "alex@example.com"])

    assert get_status_codes(responses) == [202] * 5 + [429, 202]


def test_says_when_to_retry(server):
    response = request_codes(server, [EMAIL] * 6)[-1]

    assert response.json()["code"] == "rate_limited"
    assert 3000 < int(response.headers["Retry-After"]) <= 3601


def test_limits_code_requests_per_client(server, set_limit):
    set_limit("PER_CLIENT", "2/hour")

    responses = request_codes(server, ["a@example.com", "b@example.com", "c@example.com"])

    assert get_status_codes(responses) == [202, 202, 429]


def test_ignores_a_forwarded_address_without_a_trusted_proxy(server, set_limit):
    set_limit("PER_CLIENT", "1/hour")
    request_codes(server, [EMAIL])

    response = server.http.post(
        "/auth/magic/request", json={"email": EMAIL}, headers={"X-Forwarded-For": "192.0.2.1"}
    )

    assert response.status_code == 429


def test_counts_the_deletion_page_against_the_same_limit(server):
    request_codes(server, [EMAIL] * 5)

    response = server.http.post("/delete-account", data={"email": EMAIL})

    assert (response.status_code, "Too many tries" in response.text) == (429, True)


@pytest.mark.parametrize("limit_name", ["WRONG_PASSWORDS", "PER_CLIENT"])
def test_refuses_even_the_right_password_after_too_many_wrong_ones(server, set_limit, limit_name):
    server.sign_in(password=PASSWORD)
    set_limit(limit_name, "2/hour")

    responses = [server.try_password(password) for password in ("wrong", "wrong", PASSWORD)]

    assert get_status_codes(responses) == [401, 401, 429]


def test_does_not_count_right_passwords(server, set_limit):
    server.sign_in(password=PASSWORD)
    set_limit("WRONG_PASSWORDS", "1/hour")

    assert get_status_codes([server.try_password(PASSWORD) for _ in range(2)]) == [200, 200]
