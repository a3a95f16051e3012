from typing import Any

from sqlalchemy.dialects.postgresql import insert

from evenwave.api import Blueprint
from evenwave.auth.sessions import authenticate_request, get_current_user_id, lock_user
from evenwave.clock import get_current_time
from evenwave.database import db
from evenwave.feedback.models import Feedback
from evenwave.feedback.schemas import FeedbackSchema

blueprint = Blueprint("feedback", __name__)
blueprint.before_request(authenticate_request)


@blueprint.post("/feedback")
@blueprint.doc(operationId="sendFeedback")
@blueprint.arguments(FeedbackSchema)
@blueprint.response(204)
def post_feedback(feedback: dict[str, Any]) -> None:
    """Store feedback. Sending the same id again changes nothing."""
    user = lock_user(get_current_user_id())
    db.session.execute(
        insert(Feedback)
        .values(user_id=user.id, received_at=get_current_time(), **feedback)
        .on_conflict_do_nothing()
    )
    db.session.commit()
