from marshmallow import fields

from evenwave import limits
from evenwave.fields import ApiSchema, EmailAddress, Instant, OneOfSchemas, Text
from evenwave.sync.tables import PROFILES


class CodeRequestSchema(ApiSchema):
    email = EmailAddress(required=True)


class EmailProofSchema(CodeRequestSchema):
    code = Text(32, required=True)


class CodeSignInSchema(EmailProofSchema):
    password = Text(
        limits.MAX_PASSWORD_LENGTH, min_length=limits.MIN_PASSWORD_LENGTH, allow_none=True
    )
    device_label = Text(limits.NAME_LENGTH, allow_none=True)
    requires_account = fields.Boolean()


class PasswordSignInSchema(ApiSchema):
    email = EmailAddress(required=True)
    password = Text(limits.MAX_PASSWORD_LENGTH, required=True)
    device_label = Text(limits.NAME_LENGTH, allow_none=True)


class SignInSchema(ApiSchema):
    token = fields.String(required=True)
    profile = OneOfSchemas(PROFILES.output_schema, required=True)
    is_new_user = fields.Boolean(required=True)


class SessionUpdateSchema(ApiSchema):
    device_label = Text(limits.NAME_LENGTH, required=True, allow_none=True)


class SessionSchema(SessionUpdateSchema):
    id = fields.UUID(required=True)
    created_at = Instant(required=True)
    last_used_at = Instant(required=True)
    is_current = fields.Boolean(required=True)


class SessionListSchema(ApiSchema):
    sessions = fields.List(fields.Nested(SessionSchema), required=True)
