import orjson

from evenwave.account.service import change_email, delete_account
from evenwave.api import Blueprint
from evenwave.auth.schemas import EmailProofSchema
from evenwave.auth.sessions import authenticate_request, get_current_user_id
from evenwave.fields import ApiSchema, OneOfSchemas
from evenwave.sync.profiles import read_profile
from evenwave.sync.tables import PROFILES

blueprint = Blueprint("account", __name__)
blueprint.before_request(authenticate_request)


class EmailChangeSchema(ApiSchema):
    profile = OneOfSchemas(PROFILES.output_schema, required=True)


@blueprint.post("/account/email")
@blueprint.doc(operationId="changeEmail")
@blueprint.arguments(EmailProofSchema, as_kwargs=True)
@blueprint.response(200, EmailChangeSchema)
@blueprint.alt_response(409, "CONFLICT")
def post_email(email: str, code: str) -> dict[str, orjson.Fragment]:
    """Change the email address, with a code that was mailed to the new one."""
    change_email(get_current_user_id(), email, code)
    return {"profile": read_profile(get_current_user_id())}


@blueprint.delete("/account")
@blueprint.doc(operationId="deleteAccount")
@blueprint.response(204)
def delete_current_account() -> None:
    """Erase every row and stored file of the account, and revoke its tokens."""
    delete_account(get_current_user_id())
