import pytest

from tests.support.device import PASSWORD
from tests.support.server import EMAIL


def test_signs_in_with_the_password_set_at_sign_up(server):
    device = server.sign_in(password=PASSWORD)

    body = server.try_password(PASSWORD).json()

    assert (body["profile"], body["isNewUser"]) == (device.profile, False)


def test_accepts_either_unicode_form_of_an_accented_password(server):
    server.sign_in(password="caf\u00e9 au lait")

    assert server.try_password("cafe\u0301 au lait").status_code == 200


@pytest.mark.parametrize("email", [EMAIL, "no-password@example.com", "nobody@example.com"])
def test_gives_one_answer_to_every_wrong_sign_in(server, email):
    server.sign_in(password=PASSWORD)
    server.sign_in("no-password@example.com")

    response = server.try_password("", email)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_a_reset_replaces_the_password(server):
    server.sign_in(password=PASSWORD)

    server.sign_in(password="another password")

    assert server.try_password(PASSWORD).status_code == 401
    assert server.try_password("another password").status_code == 200


def test_a_reset_revokes_the_other_sessions(server, device):
    new_device = server.sign_in(password=PASSWORD)

    assert (device.get("/sync").status_code, new_device.get("/sync").status_code) == (401, 200)


def test_a_code_without_a_password_keeps_the_password_and_the_sessions(server):
    device = server.sign_in(password=PASSWORD)

    server.sign_in()

    assert device.get("/sync").status_code == 200
    assert server.try_password(PASSWORD).status_code == 200
