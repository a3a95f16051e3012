from unittest import mock
from uuid import uuid4

from sqlalchemy import delete

from evenwave.account.service import delete_account
from evenwave.auth.models import User
from evenwave.database import db
from evenwave.exports import storage
from tests.support.device import PASSWORD
from tests.support.records import build_event, build_tombstone
from tests.support.server import EMAIL
from tests.support.stand_ins import stop_service

NEW_EMAIL = "new@example.com"


def change_email(server, device, email=NEW_EMAIL):
    return device.post("/account/email", {"email": email, "code": server.obtain_code(email)})


def test_moves_the_sign_in_to_the_new_address(server):
    change_email(server, server.sign_in(password=PASSWORD))

    assert server.try_password(PASSWORD, NEW_EMAIL).status_code == 200
    assert server.try_password(PASSWORD, EMAIL).status_code == 401


def test_devices_pull_the_new_address_with_the_same_updated_at(server, device):
    cursor = device.pull("profiles")["cursor"]

    response = change_email(server, device)

    expected_profile = device.profile | {"email": NEW_EMAIL}
    assert response.json() == {"profile": expected_profile}
    assert device.pull("profiles", since=cursor)["records"] == [expected_profile]


def test_notifies_the_previous_address(server, device):
    change_email(server, device)
    server.run_queued_tasks()

    assert "was changed" in server.mailbox.find_messages(EMAIL)[-1]["subject"]


def test_answers_a_wrong_code_with_422_so_that_the_app_stays_signed_in(server, device):
    server.obtain_code(NEW_EMAIL)

    response = device.post("/account/email", {"email": NEW_EMAIL, "code": "wrong"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_code")
    assert device.pull_all("profiles") == [device.profile]


def test_refuses_the_address_of_another_account(server, device, other_user_device):
    response = change_email(server, device, other_user_device.profile["email"])

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_deletion_leaves_only_an_anonymous_marker(server, device):
    device.fill_diary()
    device.push("events", build_tombstone(build_event()))
    server.build_export(device)
    server.obtain_code()

    assert device.delete("/account").status_code == 204
    assert (server.count_rows(), server.list_stored_files()) == ({"deletion_markers": 1}, [])


def test_deletion_leaves_other_accounts_whole(server, other_user_device):
    other_user_device.fill_diary()
    server.build_export(other_user_device)
    expected_state = (server.count_rows() | {"deletion_markers": 1}, server.list_stored_files())

    server.sign_in().delete("/account")

    assert (server.count_rows(), server.list_stored_files()) == expected_state


def test_tells_every_device_that_the_account_is_deleted(server, device):
    second_device = server.sign_in()
    device.delete("/account")

    response = second_device.get("/sync")

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_does_not_call_an_account_deleted_when_a_restored_backup_lacks_it(server, device):
    with server.app.app_context():
        db.session.execute(delete(User))
        db.session.commit()

    assert device.get("/sync").json()["code"] == "invalid_token"


def test_an_old_token_does_not_open_a_new_account_with_the_same_address(server, device):
    device.delete("/account")
    server.sign_in()

    assert device.get("/sync").json()["code"] == "account_deleted"


def test_deletion_during_an_export_build_leaves_no_stored_file(server, device):
    upload_archive = storage.upload_archive

    def delete_account_then_upload(key, archive):
        with server.app.app_context():
            delete_account(device.profile["id"])
        upload_archive(key, archive)

    device.get("/export", exportId=uuid4())
    with mock.patch.object(storage, "upload_archive", delete_account_then_upload):
        server.run_queued_tasks()

    assert (server.count_rows(), server.list_stored_files()) == ({"deletion_markers": 1}, [])


def test_deletion_erases_nothing_while_a_stored_file_cannot_be_erased(
    server, device, storage_server
):
    server.build_export(device)
    expected_counts = server.count_rows()

    with stop_service(storage_server):
        response = device.delete("/account")

    assert (response.status_code, server.count_rows()) == (503, expected_counts)


def test_deletion_needs_no_storage_without_exports(device, storage_server):
    with stop_service(storage_server):
        assert device.delete("/account").status_code == 204
