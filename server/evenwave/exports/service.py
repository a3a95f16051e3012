"""The life cycle of an export, from its request to its deletion."""

import math
from datetime import timedelta
from uuid import UUID

from flask import current_app
from sqlalchemy import delete, func, select, update

from evenwave.auth.sessions import lock_user
from evenwave.clock import get_current_time
from evenwave.database import db
from evenwave.errors import create_rate_limit_error
from evenwave.exports import storage
from evenwave.exports.models import Export, ExportStatus
from evenwave.exports.tasks import build_export

RETENTION = timedelta(days=1)
MAX_STORED_EXPORT_COUNT = 50


def request_export(user_id: UUID, export_id: UUID) -> Export:
    """Return the export, creating it and queueing its build where necessary."""
    lock_user(user_id)
    export = db.session.get(Export, {"user_id": user_id, "id": export_id})
    export = export or create_export(user_id, export_id)
    db.session.commit()

    now = get_current_time()
    # A job is lost if Redis restarts, and delayed for minutes if its worker is killed.
    requeue_delay = timedelta(seconds=current_app.config["EXPORT_REQUEUE_SECONDS"])
    is_due = export.queued_at is None or now - export.queued_at >= requeue_delay
    if export.status is ExportStatus.PENDING and is_due:
        build_export.delay(user_id, export_id)
        db.session.execute(
            update(Export)
            .where(Export.user_id == user_id, Export.id == export_id)
            .values(queued_at=now)
        )
        db.session.commit()
    return export


def create_export(user_id: UUID, export_id: UUID) -> Export:
    now = get_current_time()
    export_count, oldest_time = db.session.execute(
        select(func.count(), func.min(Export.created_at)).where(
            Export.user_id == user_id, Export.created_at > now - RETENTION
        )
    ).one()
    if export_count >= MAX_STORED_EXPORT_COUNT:
        raise create_rate_limit_error(math.ceil((oldest_time + RETENTION - now).total_seconds()))
    export = Export(user_id=user_id, id=export_id, status=ExportStatus.PENDING, created_at=now)
    db.session.add(export)
    return export


def delete_user_exports(user_id: UUID) -> None:
    """Delete the rows first: a build that finishes meanwhile then removes its own archive."""
    export_ids = db.session.scalars(
        delete(Export).where(Export.user_id == user_id).returning(Export.id)
    ).all()
    for export_id in export_ids:
        storage.delete_archive(storage.build_key(user_id, export_id))


def delete_expired_exports() -> None:
    cutoff = get_current_time() - RETENTION
    for export in db.session.scalars(select(Export).where(Export.created_at <= cutoff)).all():
        storage.delete_archive(storage.build_key(export.user_id, export.id))
        db.session.delete(export)
    db.session.commit()
    # A worker that was killed just after an upload can leave an archive that has no row.
    storage.delete_archives_stored_before(cutoff)
