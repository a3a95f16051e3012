"""The registry of synced tables."""

from copy import copy
from typing import Any

from marshmallow import fields, missing

from evenwave.fields import ApiSchema
from evenwave.sync import models, record_schemas


class SyncedTable:
    """A model with the schemas of its pushed and its stored records."""

    def __init__(
        self,
        model: type[models.SyncedRecord],
        input_schema: type[record_schemas.RecordSchema],
        **read_only_fields: "fields.Field[Any]",
    ) -> None:
        self.name: str = model.__tablename__
        self.model = model
        self.input_schema = input_schema()
        all_fields = self.input_schema.declared_fields | read_only_fields
        self.output_schema = ApiSchema.from_dict(
            {name: copy_as_required(field) for name, field in all_fields.items()},
            name=model.__name__,
        )
        self.field_names = list(all_fields)


def copy_as_required(field: "fields.Field[Any]") -> "fields.Field[Any]":
    required_field = copy(field)
    required_field.required = True
    required_field.load_default = missing
    return required_field


PROFILES = SyncedTable(models.Profile, record_schemas.ProfileInputSchema, email=fields.String())
MEDICATIONS = SyncedTable(models.Medication, record_schemas.MedicationInputSchema)

SYNCED_TABLES = (
    PROFILES,
    MEDICATIONS,
    SyncedTable(models.ScheduleSlot, record_schemas.ScheduleSlotInputSchema),
    SyncedTable(models.ScheduleStop, record_schemas.ScheduleStopInputSchema),
    SyncedTable(models.DoseLog, record_schemas.DoseLogInputSchema),
    SyncedTable(models.Event, record_schemas.EventInputSchema),
    SyncedTable(models.CheckIn, record_schemas.CheckInInputSchema),
    SyncedTable(models.Bookmark, record_schemas.BookmarkInputSchema),
)
