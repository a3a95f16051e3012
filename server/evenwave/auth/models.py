from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from evenwave.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    # The highest revision of this user's records. It changes only under the row lock.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class DeletionMarker(Base):
    """Proof that an account was deleted, which its phones need before they erase their diaries.

    A missing user is no proof: restoring a backup also removes the accounts created after it.
    """

    __tablename__ = "deletion_markers"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)


class UserOwned:
    """The key of a table whose ids are chosen by clients, and so are unique only per user."""

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


class DeviceSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    device_label: Mapped[str | None]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    # Null until the worker has generated the code.
    code_hash: Mapped[str | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
