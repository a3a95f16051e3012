import pytest

from tests.support.device import extract_code
from tests.support.server import EMAIL


def request_deletion_code(server):
    server.http.post("/delete-account", data={"email": EMAIL})
    server.run_queued_tasks()
    return extract_code(server.mailbox.messages[-1])


def confirm_deletion(server, code, email=EMAIL):
    return server.http.post("/delete-account/confirm", data={"email": email, "code": code})


@pytest.mark.parametrize("path", ["/open", "/privacy", "/delete-account"])
def test_serves_a_page_that_other_sites_cannot_frame(server, path):
    response = server.http.get(path)

    assert (response.status_code, response.headers["Content-Type"][:9]) == (200, "text/html")
    assert "frame-ancestors 'none'" in response.headers["Content-Security-Policy"]


def test_deletes_the_account_with_a_mailed_code(server, device):
    device.fill_diary()

    response = confirm_deletion(server, request_deletion_code(server))

    assert "Your account is deleted" in response.text
    assert server.count_rows() == {"deletion_markers": 1}


@pytest.mark.parametrize("code", ["wrong", "", "x" * 100])
def test_deletes_nothing_with_a_wrong_code(server, device, code):
    request_deletion_code(server)

    response = confirm_deletion(server, code)

    assert (response.status_code, "That code is wrong" in response.text) == (422, True)
    assert device.get("/sync").status_code == 200


def test_says_that_there_is_no_account_only_after_the_proof(server):
    response = confirm_deletion(server, request_deletion_code(server))

    assert "No account found" in response.text
    assert server.count_rows() == {}


@pytest.mark.parametrize("path", ["/delete-account", "/delete-account/confirm"])
def test_shows_an_invalid_address_again_as_text(server, path):
    response = server.http.post(path, data={"email": '"><script>', "code": "1"})

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;script&gt;"' in response.text
