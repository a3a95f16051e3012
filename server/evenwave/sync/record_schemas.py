"""Validation of pushed records. A field with `load_default` may be omitted."""

from typing import Any

from marshmallow import ValidationError, validate, validates_schema

from evenwave import limits
from evenwave.fields import (
    ApiSchema,
    BoundedList,
    Choice,
    Flag,
    Instant,
    LocalDate,
    NonBlankText,
    Quantity,
    RecordId,
    Text,
    TimeZone,
    WholeNumber,
)

DEFAULT_ALERT_THRESHOLD_SEC = 300
SEIZURE_TYPES = (
    "focal_aware",
    "focal_impaired",
    "focal_to_bilateral",
    "tonic_clonic",
    "absence",
    "myoclonic",
    "atonic",
    "tonic",
    "clonic",
    "spasm",
    "unknown",
)


def create_tags_field() -> BoundedList:
    return BoundedList(Text(limits.TAG_LENGTH), limits.TAG_COUNT, load_default=list)


def create_scale_field() -> WholeNumber:
    return WholeNumber(1, 5, load_default=None)


class VersionSchema(ApiSchema):
    id = RecordId(required=True)
    updated_at = Instant(required=True)

    def validate_record(self, record: dict[str, Any]) -> None:
        """Check the rules that span fields. Use this and no hook: `BatchLoader` runs no hooks."""

    @validates_schema
    def run_record_validation(self, record: dict[str, Any], **_: Any) -> None:
        self.validate_record(record)


class TombstoneSchema(VersionSchema):
    deleted = Flag(required=True, metadata={"enum": [True]})


class RecordSchema(VersionSchema):
    deleted = Flag(load_default=False, metadata={"enum": [False]})


class ProfileInputSchema(RecordSchema):
    display_name = Text(limits.NAME_LENGTH, required=True)
    diagnosis = Text(limits.DIAGNOSIS_LENGTH, load_default=None)
    timezone = TimeZone(required=True)
    created_at = Instant(required=True)
    phone = Text(limits.PHONE_LENGTH, load_default=None)
    date_of_birth = LocalDate(load_default=None)
    emergency_contact_name = Text(limits.NAME_LENGTH, load_default=None)
    emergency_contact_phone = Text(limits.PHONE_LENGTH, load_default=None)
    action_plan = Text(limits.NOTES_LENGTH, load_default=None)
    seizure_alert_threshold_sec = WholeNumber(
        limits.MIN_ALERT_THRESHOLD_SEC,
        limits.MAX_ALERT_THRESHOLD_SEC,
        load_default=DEFAULT_ALERT_THRESHOLD_SEC,
    )


class MedicationInputSchema(RecordSchema):
    name = NonBlankText(limits.NAME_LENGTH, required=True)
    strength = Quantity(limits.AMOUNT, load_default=None)
    unit = Text(limits.UNIT_LENGTH, load_default=None)
    category = Choice("scheduled", "as_needed", "emergency", required=True)
    archived = Flag(load_default=False)
    start_date = LocalDate(required=True)
    end_date = LocalDate(load_default=None)
    created_at = Instant(required=True)
    article_url = Text(
        limits.URL_LENGTH,
        load_default=None,
        validate=validate.Regexp(
            r"^[Hh][Tt][Tt][Pp][Ss]://[^\s/?#]", error="Use a link that starts with https://."
        ),
    )
    concentration_mg_per_ml = Quantity(limits.AMOUNT, load_default=None)
    supply_amount = Quantity(limits.AMOUNT, load_default=None)
    supply_counted_at = Instant(load_default=None)
    expiry_date = LocalDate(load_default=None)

    def validate_record(self, record: dict[str, Any]) -> None:
        if record["end_date"] and record["end_date"] < record["start_date"]:
            raise ValidationError("The end date can't be before the start date.", "endDate")


class ScheduleSlotInputSchema(RecordSchema):
    medication_id = RecordId(required=True)
    series_id = RecordId(required=True)
    start_date = LocalDate(required=True)
    time_of_day = Text(
        len("HH:mm"),
        required=True,
        validate=validate.Regexp(r"^([01][0-9]|2[0-3]):[0-5][0-9]$", error="Use a valid time."),
    )
    timezone = TimeZone(required=True)
    weekdays = BoundedList(
        WholeNumber(1, 7),
        7,
        required=True,
        validate=validate.Length(min=1, error="Choose at least one day."),
    )
    interval_days = WholeNumber(1, limits.INTERVAL_DAYS, load_default=1)
    anchor_date = LocalDate(load_default=None)
    dose_amount = Quantity(limits.AMOUNT, allow_zero=False, required=True)


class ScheduleStopInputSchema(RecordSchema):
    medication_id = RecordId(required=True)
    series_id = RecordId(load_default=None)
    stopped_at = Instant(required=True)
    resumed_at = Instant(load_default=None)


class DoseLogInputSchema(RecordSchema):
    medication_id = RecordId(required=True)
    slot_id = RecordId(load_default=None)
    series_id = RecordId(load_default=None)
    local_date = LocalDate(required=True)
    timezone = TimeZone(required=True)
    scheduled_at = Instant(load_default=None)
    acted_at = Instant(required=True)
    status = Choice("taken", "skipped", "missed", "snoozed", required=True)
    amount = Quantity(limits.AMOUNT, required=True)
    feeling = create_scale_field()
    side_effects = create_tags_field()
    event_id = RecordId(load_default=None)
    device_label = Text(limits.NAME_LENGTH, load_default=None)


class EventInputSchema(RecordSchema):
    kind = Choice("seizure", "aura", "side_effect", "other", required=True)
    started_at = Instant(required=True)
    timezone = TimeZone(required=True)
    duration_sec = WholeNumber(0, limits.DURATION_SEC, load_default=None)
    seizure_type = Choice(*SEIZURE_TYPES, load_default=None)
    seizure_count = WholeNumber(1, limits.SEIZURE_COUNT, load_default=1)
    device_swipe = Flag(load_default=False)
    emergency_med_id = RecordId(load_default=None)
    emergency_dose = Quantity(limits.AMOUNT, load_default=None)
    triggers = create_tags_field()
    side_effects = create_tags_field()
    notes = Text(limits.NOTES_LENGTH, load_default="")
    is_during_sleep = Flag(load_default=None)
    has_injury = Flag(load_default=None)
    source = Choice("phone", "watch", "widget", "import", load_default="phone")
    device_label = Text(limits.NAME_LENGTH, load_default=None)

    def validate_record(self, record: dict[str, Any]) -> None:
        # The server's clock would reject every entry from a phone whose clock is fast.
        if record["started_at"] > record["updated_at"] + limits.FUTURE_TOLERANCE:
            raise ValidationError("The start time can't be in the future.", "startedAt")


class CheckInInputSchema(RecordSchema):
    date = LocalDate(required=True)
    mood = create_scale_field()
    sleep_hours = Quantity(24, load_default=None)
    sleep_quality = create_scale_field()
    stress = create_scale_field()
    diet = Text(limits.NOTES_LENGTH, load_default="")
    tags = create_tags_field()


class BookmarkInputSchema(RecordSchema):
    article_id = NonBlankText(limits.ARTICLE_ID_LENGTH, required=True)
