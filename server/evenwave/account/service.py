from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from evenwave.auth.codes import INVALID_CODE_MESSAGE, consume_code
from evenwave.auth.hashing import hash_secret
from evenwave.auth.models import DeletionMarker, SignInCode
from evenwave.auth.sessions import lock_user
from evenwave.database import db
from evenwave.errors import ApiError
from evenwave.exports.service import delete_user_exports
from evenwave.live.publisher import publish_table_change
from evenwave.mail import mail_task, send_mail
from evenwave.sync.profiles import advance_profile_revision
from evenwave.sync.tables import PROFILES


def change_email(user_id: UUID, email: str, code: str) -> None:
    if not consume_code(email, code):
        # Not 401, which would sign the app out.
        raise ApiError(
            422, "invalid_code", INVALID_CODE_MESSAGE, errors={"code": [INVALID_CODE_MESSAGE]}
        )
    user = lock_user(user_id)
    previous_email, user.email = user.email, email
    try:
        db.session.flush()
    except IntegrityError:
        message = "Another Evenwave account already uses that email address."
        raise ApiError(409, "email_taken", message, errors={"email": [message]}) from None
    advance_profile_revision(user)
    if previous_email != email:
        # Queued before the commit, so that the address cannot change without the notice.
        send_email_change_notice.delay(previous_email)
    db.session.commit()
    publish_table_change(user_id, PROFILES.name)


@mail_task
def send_email_change_notice(previous_email: str) -> None:
    send_mail(previous_email, "Your Evenwave email address was changed", "email_changed")


def delete_account(user_id: UUID) -> None:
    """Erase the user's rows and stored files. If object storage fails, no row is erased."""
    user = lock_user(user_id)
    delete_user_exports(user_id)
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    # Every other table cascades from the user's row.
    db.session.delete(user)
    db.session.add(DeletionMarker(user_id_hash=hash_secret(str(user_id))))
    db.session.commit()
