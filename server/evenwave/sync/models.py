"""The synced tables.

No foreign key links two records: a child may arrive before its parent, or outlive it.
"""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from evenwave.auth.models import UserOwned
from evenwave.database import Base

# True of every row. Only a query that states it can use a revision index, so the planner cannot
# prefer one to the primary key for a lookup by id, which would scan all the user's rows.
REVISION_INDEX_PREDICATE = text("revision > 0")


def create_revision_index(*leading_columns: str) -> Index:
    return Index(None, *leading_columns, "revision", postgresql_where=REVISION_INDEX_PREDICATE)


class Versioned(UserOwned):
    # The client's time of the edit. It decides conflicts.
    updated_at: Mapped[datetime]
    # The position in the user's sequence of writes. It orders pulls.
    revision: Mapped[int] = mapped_column(BigInteger)


class SyncedRecord(Versioned, Base):
    __abstract__ = True

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Any, ...]:
        return (create_revision_index("user_id"),)


class Tombstone(Versioned, Base):
    """All that remains of a deleted record."""

    __tablename__ = "tombstones"
    __table_args__ = (create_revision_index("user_id", "table_name"),)

    table_name: Mapped[str] = mapped_column(primary_key=True)


class Profile(SyncedRecord):
    __tablename__ = "profiles"

    display_name: Mapped[str]
    diagnosis: Mapped[str | None]
    timezone: Mapped[str]
    created_at: Mapped[datetime]
    phone: Mapped[str | None]
    date_of_birth: Mapped[date | None]
    emergency_contact_name: Mapped[str | None]
    emergency_contact_phone: Mapped[str | None]
    action_plan: Mapped[str | None]
    seizure_alert_threshold_sec: Mapped[int]


class Medication(SyncedRecord):
    __tablename__ = "medications"

    name: Mapped[str]
    strength: Mapped[float | None]
    unit: Mapped[str | None]
    category: Mapped[str]
    archived: Mapped[bool]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    created_at: Mapped[datetime]
    article_url: Mapped[str | None]
    concentration_mg_per_ml: Mapped[float | None]
    supply_amount: Mapped[float | None]
    supply_counted_at: Mapped[datetime | None]
    expiry_date: Mapped[date | None]


class ScheduleSlot(SyncedRecord):
    __tablename__ = "schedule_slots"

    medication_id: Mapped[UUID]
    series_id: Mapped[UUID]
    start_date: Mapped[date]
    time_of_day: Mapped[str]
    timezone: Mapped[str]
    weekdays: Mapped[list[int]]
    interval_days: Mapped[int]
    anchor_date: Mapped[date | None]
    dose_amount: Mapped[float]


class ScheduleStop(SyncedRecord):
    __tablename__ = "schedule_stops"

    medication_id: Mapped[UUID]
    series_id: Mapped[UUID | None]
    stopped_at: Mapped[datetime]
    resumed_at: Mapped[datetime | None]


class DoseLog(SyncedRecord):
    __tablename__ = "dose_logs"

    medication_id: Mapped[UUID]
    slot_id: Mapped[UUID | None]
    series_id: Mapped[UUID | None]
    local_date: Mapped[date]
    timezone: Mapped[str]
    scheduled_at: Mapped[datetime | None]
    acted_at: Mapped[datetime]
    status: Mapped[str]
    amount: Mapped[float]
    feeling: Mapped[int | None]
    side_effects: Mapped[list[str]]
    event_id: Mapped[UUID | None]
    device_label: Mapped[str | None]


class Event(SyncedRecord):
    __tablename__ = "events"

    kind: Mapped[str]
    started_at: Mapped[datetime]
    timezone: Mapped[str]
    duration_sec: Mapped[int | None]
    seizure_type: Mapped[str | None]
    seizure_count: Mapped[int]
    device_swipe: Mapped[bool]
    emergency_med_id: Mapped[UUID | None]
    emergency_dose: Mapped[float | None]
    triggers: Mapped[list[str]]
    side_effects: Mapped[list[str]]
    notes: Mapped[str]
    is_during_sleep: Mapped[bool | None]
    has_injury: Mapped[bool | None]
    source: Mapped[str]
    device_label: Mapped[str | None]


class CheckIn(SyncedRecord):
    __tablename__ = "check_ins"

    date: Mapped[date]
    mood: Mapped[int | None]
    sleep_hours: Mapped[float | None]
    sleep_quality: Mapped[int | None]
    stress: Mapped[int | None]
    diet: Mapped[str]
    tags: Mapped[list[str]]


class Bookmark(SyncedRecord):
    __tablename__ = "bookmarks"

    article_id: Mapped[str]
