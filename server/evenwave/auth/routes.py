from evenwave.api import PUBLIC, Blueprint
from evenwave.auth import rate_limits
from evenwave.auth.codes import request_code
from evenwave.auth.schemas import (
    CodeRequestSchema,
    CodeSignInSchema,
    PasswordSignInSchema,
    SignInSchema,
)
from evenwave.auth.sign_in import SignIn, sign_in_with_code, sign_in_with_password
from evenwave.fields import ApiSchema

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/magic/request")
@blueprint.doc(operationId="requestCode", **PUBLIC)
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(202, ApiSchema.from_dict({}, name="Accepted"))
@rate_limits.limit_code_requests_per_address
@rate_limits.limit_code_requests_per_client
def post_code_request(email: str) -> dict[str, str]:
    """Mail a code to an address, whether or not it has an account."""
    request_code(email)
    return {}


@blueprint.post("/magic/verify")
@blueprint.doc(operationId="verifyCode", **PUBLIC)
@blueprint.arguments(CodeSignInSchema, as_kwargs=True)
@blueprint.response(200, SignInSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(404, "NOT_FOUND")
def post_code(
    email: str,
    code: str,
    password: str | None = None,
    device_label: str | None = None,
    *,
    requires_account: bool = False,
) -> SignIn:
    """Sign in or sign up with a code. Setting a password revokes every earlier session."""
    return sign_in_with_code(email, code, password, device_label, requires_account=requires_account)


@blueprint.post("/password")
@blueprint.doc(operationId="signInWithPassword", **PUBLIC)
@blueprint.arguments(PasswordSignInSchema, as_kwargs=True)
@blueprint.response(200, SignInSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
@rate_limits.limit_wrong_passwords_per_address
@rate_limits.limit_wrong_passwords_per_client
def post_password(email: str, password: str, device_label: str | None = None) -> SignIn:
    """Sign in with a password."""
    return sign_in_with_password(email, password, device_label)
