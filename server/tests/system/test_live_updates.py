from contextlib import ExitStack

import pytest
import socketio

from tests.support.records import build_event, build_record
from tests.system.processes import TIMEOUT_SECONDS, wait_until


class Socket:
    def __init__(self, url, auth):
        self.changes = []
        self.refusals = []
        self.client = socketio.Client(reconnection=False, request_timeout=TIMEOUT_SECONDS)
        self.client.on("table_changed", self.changes.append)
        self.client.on("connect_error", self.refusals.append)
        self.client.connect(url, auth=auth, transports=["websocket"], wait=False)
        wait_until(lambda: self.client.namespaces or self.refusals)

    def wait_for_changes(self):
        return wait_until(lambda: self.changes)


@pytest.fixture
def open_socket(stack):
    with ExitStack() as cleanup:

        def open_with(auth):
            socket = Socket(stack.live_url, auth)
            cleanup.callback(socket.client.disconnect)
            return socket

        yield open_with


@pytest.fixture
def socket(stack, device, open_socket):
    """The socket of `device`, once the live-update process has subscribed to Redis."""
    socket = open_socket({"token": device.token})
    stack.wait_for_subscriber()
    return socket


def test_tells_another_device_only_which_table_changed(stack, device, socket):
    second_device = stack.sign_in(device.profile["email"])

    second_device.push("dose_logs", build_record("dose_logs"))

    assert socket.wait_for_changes() == [{"table": "dose_logs"}]


def test_tells_nothing_of_another_users_changes(stack, device, socket):
    stack.sign_in().push("dose_logs", build_record("dose_logs"))

    # Changes arrive in order, so this one shows that the first was not sent.
    device.push("events", build_event())

    assert socket.wait_for_changes() == [{"table": "events"}]


def test_a_revoked_session_stops_receiving(stack, device, socket, open_socket):
    revoked_device = stack.sign_in(device.profile["email"])
    revoked_socket = open_socket({"token": revoked_device.token})
    device.delete(f"/sessions/{revoked_device.get_session_id()}")

    device.push("events", build_event())
    socket.wait_for_changes()
    device.push("events", build_event())
    wait_until(lambda: len(socket.changes) == 2)

    assert revoked_socket.changes == []


@pytest.mark.parametrize("auth", [None, {"token": "a.b.c"}, {"token": 7}], ids=repr)
def test_refuses_a_socket_without_a_valid_token(open_socket, auth):
    assert open_socket(auth).refusals == [{"message": "invalid_token"}]


def test_refuses_the_token_of_a_revoked_session(device, open_socket):
    device.post("/auth/sign-out")

    assert open_socket({"token": device.token}).refusals == [{"message": "invalid_token"}]


def test_resumes_after_redis_restarts(stack, device, socket):
    stack.redis.stop()
    stack.redis.start()
    stack.wait_for_subscriber()

    device.push("events", build_event())

    assert socket.wait_for_changes() == [{"table": "events"}]
