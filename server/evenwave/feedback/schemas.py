from marshmallow import fields

from evenwave import limits
from evenwave.fields import ApiSchema, Instant, NonBlankText, Text, WholeNumber


class FeedbackSchema(ApiSchema):
    id = fields.UUID(required=True)
    message = NonBlankText(limits.FEEDBACK_LENGTH, required=True)
    rating = WholeNumber(1, 5, allow_none=True)
    app_version = Text(limits.NAME_LENGTH, required=True)
    sent_at = Instant(required=True)
