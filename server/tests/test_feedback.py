import pytest

from tests.support.records import build_feedback


def test_stores_feedback_once_however_often_it_is_sent(server, device):
    feedback = build_feedback()

    responses = [device.post("/feedback", feedback) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert server.count_rows()["feedback"] == 1


@pytest.mark.parametrize(
    ("key", "value"),
    [("message", " "), ("message", "x" * 5001), ("rating", 0), ("rating", 4.5)],
    ids=["blank", "long", "low rating", "fractional rating"],
)
def test_refuses_invalid_feedback(device, key, value):
    response = device.post("/feedback", build_feedback(**{key: value}))

    assert (response.status_code, list(response.json()["errors"])) == (422, [key])


def test_the_command_lists_feedback(server, device):
    device.post("/feedback", build_feedback(message="Line one\nLine two", rating=None))

    output = server.run_command("feedback", "list").output

    assert output.endswith("sam@example.com  no rating  app 1.0.0\n    Line one\n    Line two\n\n")


def test_the_command_escapes_terminal_control_characters(server, device):
    device.post("/feedback", build_feedback(message="\x1b]0;title\x07"))

    assert r"\x1b]0;title\x07" in server.run_command("feedback", "list").output
