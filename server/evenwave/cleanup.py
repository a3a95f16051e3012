"""The periodic job that enforces retention periods."""

from datetime import timedelta

from celery import shared_task

from evenwave.auth.codes import delete_expired_codes
from evenwave.auth.sessions import delete_expired_sessions
from evenwave.exports.service import delete_expired_exports

INTERVAL = timedelta(minutes=10)


@shared_task
def delete_expired_data() -> None:
    delete_expired_codes()
    delete_expired_sessions()
    delete_expired_exports()
