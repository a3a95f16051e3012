"""The two ways to obtain a token: a mailed code and a password."""

from dataclasses import dataclass

import orjson
from sqlalchemy import delete, select

from evenwave.auth.codes import INVALID_CODE_MESSAGE, consume_code
from evenwave.auth.hashing import check_password, hash_password
from evenwave.auth.models import DeviceSession, User
from evenwave.auth.sessions import create_session, create_unauthorized_error
from evenwave.database import db
from evenwave.errors import ApiError
from evenwave.sync.profiles import create_profile, read_profile


@dataclass(frozen=True)
class SignIn:
    token: str
    profile: orjson.Fragment
    is_new_user: bool


def sign_in_with_code(
    email: str, code: str, password: str | None, device_label: str | None, *, requires_account: bool
) -> SignIn:
    """Create the account if it is new, unless `requires_account` is set.

    A `password` replaces the old one and its sessions.
    """
    if not consume_code(email, code):
        raise create_unauthorized_error("invalid_code", INVALID_CODE_MESSAGE)
    existing_user = find_and_lock_user(email)
    if existing_user is None and requires_account:
        raise ApiError(404, "account_not_found", "There is no account for this email address.")
    user = existing_user or create_user(email)
    if password is not None:
        user.password_hash = hash_password(password)
        db.session.execute(delete(DeviceSession).where(DeviceSession.user_id == user.id))
    return complete_sign_in(user, device_label, is_new_user=existing_user is None)


def sign_in_with_password(email: str, password: str, device_label: str | None) -> SignIn:
    # The shared lock makes a concurrent password reset wait, and then revoke this session too.
    user = db.session.scalar(select(User).where(User.email == email).with_for_update(read=True))
    if not check_password(user.password_hash if user else None, password) or user is None:
        raise create_unauthorized_error(
            "invalid_credentials", "That email and password don't match."
        )
    return complete_sign_in(user, device_label, is_new_user=False)


def find_and_lock_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email).with_for_update())


def create_user(email: str) -> User:
    user = User(email=email)
    db.session.add(user)
    db.session.flush()
    create_profile(user)
    return user


def complete_sign_in(user: User, device_label: str | None, *, is_new_user: bool) -> SignIn:
    sign_in = SignIn(create_session(user, device_label), read_profile(user.id), is_new_user)
    db.session.commit()
    return sign_in
