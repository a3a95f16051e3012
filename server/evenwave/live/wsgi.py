"""Entry point of the live-update process, which runs on gunicorn's gevent worker."""

import logging

from flask_socketio import ConnectionRefusedError, SocketIO, join_room

from evenwave.auth.sessions import authenticate_token
from evenwave.errors import convert_exception
from evenwave.wsgi import app

socketio = SocketIO(
    app,
    async_mode="gevent",
    message_queue=app.config["REDIS_URL"],
    channel=app.config["SOCKET_CHANNEL"],
    # Without HTTP long polling, a load balancer needs no sticky sessions.
    transports=["websocket"],
    # The credential is a token and not a cookie, so another origin gains nothing.
    cors_allowed_origins="*",
    max_http_buffer_size=4096,
    logger=logging.getLogger("socketio"),
    engineio_logger=logging.getLogger("engineio"),
)


@socketio.on("connect")
def join_session_room(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_token(token if isinstance(token, str) and token.isascii() else "")
    except Exception as exception:
        raise ConnectionRefusedError(convert_exception(exception).code) from None
    join_room(str(session.id))
