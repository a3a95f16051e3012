"""The Celery job that builds an export."""

from tempfile import TemporaryFile
from typing import Any
from uuid import UUID

from celery import Task, shared_task
from sqlalchemy import func, select, update

from evenwave.database import db
from evenwave.errors import DATABASE_OUTAGES, STORAGE_OUTAGES
from evenwave.exports import storage
from evenwave.exports.archive import write_archive
from evenwave.exports.models import Export, ExportStatus

RETRIED_ERRORS = (*DATABASE_OUTAGES, *STORAGE_OUTAGES)
MAX_RETRY_COUNT = 4


@shared_task(
    bind=True, autoretry_for=RETRIED_ERRORS, retry_backoff=True, max_retries=MAX_RETRY_COUNT
)
def build_export(task: "Task[Any, Any]", user_id: UUID, export_id: UUID) -> None:
    """Idempotent, because a build is queued again when its worker may have died."""
    try:
        store_archive(user_id, export_id)
    except Exception as error:
        if not isinstance(error, RETRIED_ERRORS) or task.request.retries >= MAX_RETRY_COUNT:
            db.session.rollback()
            finish_export(user_id, export_id, ExportStatus.FAILED)
        raise


def store_archive(user_id: UUID, export_id: UUID) -> None:
    key = storage.build_key(user_id, export_id)
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    # The lock ends with the connection, so a killed worker does not block the next build.
    has_lock = db.session.scalar(
        select(func.pg_try_advisory_xact_lock(func.hashtextextended(key, 0)))
    )
    export = db.session.get(Export, {"user_id": user_id, "id": export_id})
    if not has_lock or export is None or export.status is not ExportStatus.PENDING:
        return
    with TemporaryFile() as archive:
        write_archive(user_id, archive)
        archive.seek(0)
        storage.upload_archive(key, archive)
    db.session.rollback()
    if not finish_export(user_id, export_id, ExportStatus.READY):
        # The account was deleted during the build.
        storage.delete_archive(key)


def finish_export(user_id: UUID, export_id: UUID, status: ExportStatus) -> bool:
    """Set the status, and return whether the export still exists."""
    updated_id = db.session.scalar(
        update(Export)
        .where(Export.user_id == user_id, Export.id == export_id)
        .values(status=status)
        .returning(Export.id)
    )
    db.session.commit()
    return updated_id is not None
