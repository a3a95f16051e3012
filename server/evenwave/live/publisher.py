"""Sends notifications from an API process, through Redis, to the live-update processes."""

import logging
from uuid import UUID

import structlog
from flask import Flask, current_app
from socketio import RedisManager

from evenwave.auth.sessions import list_active_sessions
from evenwave.errors import DATABASE_OUTAGES
from evenwave.settings import REDIS_CLIENT_OPTIONS

logger = structlog.get_logger(__name__)


def init_publisher(app: Flask) -> None:
    app.extensions["live_publisher"] = RedisManager(
        app.config["REDIS_URL"],
        channel=app.config["SOCKET_CHANNEL"],
        write_only=True,
        logger=logging.getLogger("socketio.publisher"),
        redis_options=REDIS_CLIENT_OPTIONS,
    )


def publish_table_change(user_id: UUID, table_name: str) -> None:
    """Notify the user's devices of a committed change. A failure is only logged.

    Each session is its own room, and the rooms are read from the database each time, so a
    revoked session receives nothing even while its socket is open.
    """
    try:
        rooms = [str(session.id) for session in list_active_sessions(user_id)]
    except DATABASE_OUTAGES:
        logger.warning("live_update_dropped", exc_info=True)
        return
    # An empty list of rooms must not reach Socket.IO, where no room means every socket.
    if rooms:
        current_app.extensions["live_publisher"].emit(
            "table_changed", {"table": table_name}, namespace="/", room=rooms
        )
