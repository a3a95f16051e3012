"""flask-smorest set-up: request parsing, JSON encoding and the OpenAPI document."""

from typing import Any

import flask_smorest
import orjson
from apispec.ext.marshmallow.openapi import OpenAPIConverter
from flask import Flask, Request
from flask.json.provider import DefaultJSONProvider
from marshmallow import fields
from webargs.flaskparser import FlaskParser

from evenwave.errors import ApiError
from evenwave.fields import ApiSchema, OneOfSchemas

PUBLIC: dict[str, Any] = {"security": []}
"""Arguments of `blueprint.doc` for an operation that needs no token."""


class ErrorSchema(ApiSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))


class JsonProvider(DefaultJSONProvider):
    """Encodes with orjson, which embeds JSON from PostgreSQL without parsing it.

    Decoding stays with the standard library: orjson refuses a whole document for one lone
    surrogate, and a push must reject only the record that holds it.
    """

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        options = orjson.OPT_INDENT_2 if kwargs.get("indent") else None
        return orjson.dumps(obj, option=options).decode()


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Any) -> Any:
        try:
            return req.get_json()
        except RecursionError:
            raise ApiError(400, "bad_request", "The JSON body is nested too deeply.") from None


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    ARGUMENTS_PARSER = RequestParser()


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
    app.json = JsonProvider(app)
    api = Api(
        app,
        spec_kwargs={
            "title": "Evenwave API",
            "version": "1",
            "openapi_version": "3.1.0",
            "security": [{"bearerAuth": []}],
        },
    )
    api.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})
    api.ma_plugin.converter.add_attribute_function(describe_alternatives)
    return api


def describe_alternatives(
    self: OpenAPIConverter, field: "fields.Field[Any]", **kwargs: Any
) -> dict[str, Any]:
    """Document a `OneOfSchemas` field. apispec binds this function to its converter."""
    if not isinstance(field, OneOfSchemas):
        return {}
    references = [self.resolve_nested_schema(schema) for schema in field.schemas]  # type: ignore[no-untyped-call]
    return {"oneOf": references} if len(references) > 1 else references[0]
