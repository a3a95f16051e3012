from flask import Blueprint, render_template, request
from flask.typing import ResponseReturnValue
from marshmallow import ValidationError

from evenwave.account.service import delete_account
from evenwave.auth import rate_limits
from evenwave.auth.codes import INVALID_CODE_MESSAGE, consume_code, request_code
from evenwave.auth.schemas import CodeRequestSchema, EmailProofSchema
from evenwave.auth.sign_in import find_and_lock_user
from evenwave.database import db
from evenwave.errors import convert_exception

blueprint = Blueprint("pages", __name__)


@blueprint.errorhandler(Exception)
def render_error(exception: Exception) -> ResponseReturnValue:
    error = convert_exception(exception)
    return render_template("pages/error.html", message=error.message), error.status, error.headers


@blueprint.get("/open")
def show_open_app() -> str:
    """The target of the link in mail. It spends no code, because mail scanners follow links."""
    return render_template("pages/open.html")


@blueprint.get("/privacy")
def show_privacy() -> str:
    return render_template("pages/privacy.html")


@blueprint.get("/delete-account")
def show_deletion_form() -> str:
    return render_template("pages/deletion_email.html")


@blueprint.post("/delete-account")
def request_deletion_code() -> ResponseReturnValue:
    try:
        email = CodeRequestSchema().load(request.form.to_dict())["email"]
    except ValidationError as error:
        return render_form_error("deletion_email", error.messages_dict["email"][0])
    send_deletion_code(email)
    return render_template("pages/deletion_code.html", email=email)


@rate_limits.limit_code_requests_per_address
@rate_limits.limit_code_requests_per_client
def send_deletion_code(email: str) -> None:
    """A function of its own, so that the rate limits read only a validated address."""
    request_code(email)


@blueprint.post("/delete-account/confirm")
def confirm_deletion() -> ResponseReturnValue:
    try:
        proof = EmailProofSchema().load(request.form.to_dict())
    except ValidationError:
        proof = None
    if proof is None or not consume_code(**proof):
        return render_form_error("deletion_code", INVALID_CODE_MESSAGE)
    if user := find_and_lock_user(proof["email"]):
        delete_account(user.id)
    db.session.commit()
    return render_template("pages/deletion_done.html", had_account=user is not None)


def render_form_error(template_name: str, message: str) -> ResponseReturnValue:
    email = request.form.get("email", "")
    return render_template(f"pages/{template_name}.html", email=email, error=message), 422
