import jwt
import pytest

from evenwave.cleanup import delete_expired_data


def list_labels(device):
    sessions = device.get("/sessions").json()["sessions"]
    return {session["deviceLabel"]: session["isCurrent"] for session in sessions}


def test_lists_the_signed_in_devices(server, other_user_device):
    server.sign_in(deviceLabel="Tablet")
    phone = server.sign_in(deviceLabel="Phone")

    assert list_labels(phone) == {"Phone": True, "Tablet": False}


def test_the_sync_status_counts_only_active_sessions(server, other_user_device, clock):
    server.sign_in()
    clock.advance(days=180)
    server.sign_in()

    assert server.sign_in().get("/sync").json()["deviceCount"] == 2


def test_renames_this_device(device):
    device.request("PATCH", "/sessions/current", json={"deviceLabel": "Kitchen"})

    assert list_labels(device) == {"Kitchen": True}


def test_sign_out_revokes_only_this_token(server, device):
    second_device = server.sign_in()

    assert device.post("/auth/sign-out").status_code == 204
    assert device.get("/sync").json()["code"] == "invalid_token"
    assert second_device.get("/sync").status_code == 200


def test_revokes_another_device(server, device):
    second_device = server.sign_in()

    assert device.delete(f"/sessions/{second_device.get_session_id()}").status_code == 204
    assert second_device.get("/sync").status_code == 401


@pytest.mark.parametrize(("idle_days", "expected_status"), [(179, 200), (180, 401)])
def test_expires_a_token_after_180_idle_days(device, clock, idle_days, expected_status):
    clock.advance(days=idle_days)

    assert device.get("/sync").status_code == expected_status


def test_use_extends_a_token(device, clock):
    clock.advance(days=100)
    device.get("/sync")
    clock.advance(days=100)

    assert device.get("/sync").status_code == 200


def test_cleanup_deletes_expired_sessions_and_codes(server, device, clock):
    server.obtain_code()
    clock.advance(days=180)

    delete_expired_data()

    assert server.count_rows() == {"users": 1, "profiles": 1}


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer a b", "Basic YTpi", ","])
def test_answers_a_malformed_authorization_header_with_401(server, header):
    response = server.http.get("/sync", headers={"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_refuses_a_token_that_this_server_did_not_sign(device, key, algorithm):
    claims = jwt.decode(device.token, options={"verify_signature": False})
    device.token = jwt.encode(claims, key, algorithm)

    assert device.get("/sync").json()["code"] == "invalid_token"
