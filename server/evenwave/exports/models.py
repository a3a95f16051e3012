from datetime import datetime
from enum import StrEnum

from sqlalchemy import Enum
from sqlalchemy.orm import Mapped, mapped_column

from evenwave.auth.models import UserOwned
from evenwave.database import Base


class ExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class Export(UserOwned, Base):
    __tablename__ = "exports"

    status: Mapped[ExportStatus] = mapped_column(Enum(ExportStatus, native_enum=False))
    created_at: Mapped[datetime]
    # When the build was last queued. Null until the broker has accepted it.
    queued_at: Mapped[datetime | None]
