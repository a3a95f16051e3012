"""The server's own operations on a profile."""

from uuid import UUID

import orjson
from sqlalchemy import update

from evenwave.auth.models import User
from evenwave.clock import get_current_time
from evenwave.database import db
from evenwave.fields import format_instant
from evenwave.sync.models import Profile
from evenwave.sync.reads import read_versions
from evenwave.sync.tables import PROFILES
from evenwave.sync.writes import allocate_revisions, write_records


def create_profile(user: User) -> None:
    user_id = str(user.id)
    now = format_instant(get_current_time())
    profile = PROFILES.input_schema.load(
        {"id": user_id, "displayName": "", "timezone": "UTC", "createdAt": now, "updatedAt": now}
    )
    write_records(PROFILES, user, [profile], stored_ids=())


def read_profile(user_id: UUID) -> orjson.Fragment:
    (version,) = read_versions(PROFILES, user_id, [str(user_id)]).values()
    return orjson.Fragment(version.json)


def advance_profile_revision(user: User) -> None:
    """Make devices pull the profile again. `updated_at` stays, so a pending edit still wins."""
    (revision,) = allocate_revisions(user, 1)
    db.session.execute(update(Profile).where(Profile.user_id == user.id).values(revision=revision))
