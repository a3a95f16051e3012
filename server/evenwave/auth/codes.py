"""Single-use codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta
from urllib.parse import urlencode

from flask import current_app
from sqlalchemy import delete, select

from evenwave.auth.hashing import hash_secret
from evenwave.auth.models import SignInCode
from evenwave.clock import get_current_time
from evenwave.database import db
from evenwave.mail import mail_task, send_mail

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5
INVALID_CODE_MESSAGE = "That code is wrong or has expired. Check it, or ask for a new one."


def request_code(email: str) -> None:
    row = SignInCode(email=email, expires_at=get_current_time() + CODE_LIFETIME)
    db.session.add(row)
    db.session.commit()
    send_code.delay(row.id)


@mail_task
def send_code(code_id: int) -> None:
    """Generate and mail a code, which replaces the address's earlier ones.

    The code is generated here so that it never passes through the broker.
    """
    row = db.session.get(SignInCode, code_id, with_for_update=True)
    if row is None or row.expires_at <= get_current_time():
        return
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    row.code_hash = hash_secret(code)
    db.session.execute(
        delete(SignInCode).where(SignInCode.email == row.email, SignInCode.id < row.id)
    )
    db.session.commit()

    # A browser sends no fragment to the server, so the code reaches no access log.
    fragment = urlencode({"email": row.email, "code": code})
    send_mail(
        row.email,
        "Your Evenwave code",
        "sign_in_code",
        code=code,
        link=f"{current_app.config['PUBLIC_URL'].rstrip('/')}/open#{fragment}",
        lifetime_minutes=CODE_LIFETIME // timedelta(minutes=1),
    )


def consume_code(email: str, code: str) -> bool:
    """Return whether `code` is valid for `email`.

    A failure is committed here. A success takes effect when the caller commits.
    """
    row = db.session.scalar(
        select(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.code_hash.is_not(None),
            SignInCode.expires_at > get_current_time(),
            SignInCode.failure_count < MAX_FAILURE_COUNT,
        )
        .with_for_update()
    )
    if row is None or row.code_hash is None:
        return False
    if not hmac.compare_digest(row.code_hash, hash_secret(code.strip())):
        row.failure_count += 1
        db.session.commit()
        return False
    db.session.delete(row)
    return True


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
    db.session.commit()
