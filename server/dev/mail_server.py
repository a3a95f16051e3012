"""The mail stand-in: an SMTP server whose messages can be read over HTTP."""

from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, Response, jsonify, request
from flask_cors import CORS

# Only the preview may read sign-in codes from a browser, not any site that is open in it.
LOOPBACK_ORIGIN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"


class InMemoryMailbox:
    """An aiosmtpd handler."""

    def __init__(self) -> None:
        self.messages: list[dict[str, str]] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = message.get_content().replace("\r\n", "\n")
        for recipient in envelope.rcpt_tos:
            self.messages.append({"to": recipient, "subject": message["subject"], "text": text})
        return "250 OK"

    def find_messages(self, recipient: str | None) -> list[dict[str, str]]:
        """Return the messages to `recipient`, or all without one, oldest first."""
        return [item for item in self.messages if not recipient or item["to"] == recipient.lower()]


def create_mailbox_app(mailbox: InMemoryMailbox) -> Flask:
    app = Flask(__name__)
    CORS(app, origins=[LOOPBACK_ORIGIN])

    @app.get("/messages")
    def list_messages() -> Response:
        # An unescaped plus sign in the query arrives as a space.
        return jsonify(mailbox.find_messages(request.args.get("to", "").replace(" ", "+")))

    return app
