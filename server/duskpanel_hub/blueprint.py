"""A Flask-Smorest blueprint that parses JSON strictly and documents error codes."""

import json
from collections.abc import Callable
from typing import Any, NoReturn

import flask_smorest
from flask import Request
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser

from duskpanel_hub.errors import ApiError, ErrorCode
from duskpanel_hub.schemas import convert_to_camel_case

View = Callable[..., Any]
ViewDecorator = Callable[[View], View]

ERROR_RESPONSE_NAME = "Error"
BODY_ERRORS = (
    ErrorCode.MALFORMED_REQUEST,
    ErrorCode.PAYLOAD_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
)


def document_errors(*errors: ErrorCode) -> ViewDecorator:
    """Add `errors` to the operation's OpenAPI responses and its `x-error-codes`."""
    decorator: ViewDecorator = flask_smorest.Blueprint.doc(
        responses={error.http_status: ERROR_RESPONSE_NAME for error in errors},
        **{"x-error-codes": {error.code: error.http_status for error in errors}},
    )
    return decorator


def read_body_text(request: Request) -> str:
    body = request.get_data()
    # Werkzeug truncates a chunked body at the size limit and raises 413 only on the next read.
    request.stream.read(1)
    return body.decode("utf-8-sig")


def _reject_constant(constant: str) -> NoReturn:
    raise ValueError(f"{constant} is not valid JSON")


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        if not req.is_json:
            raise ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE)
        try:
            return json.loads(read_body_text(req), parse_constant=_reject_constant)
        except (ValueError, RecursionError):
            raise ApiError(ErrorCode.MALFORMED_REQUEST) from None

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs nests the messages under their location, such as "json" or "query".
        (messages,) = error.messages_dict.values()
        raise ApiError(ErrorCode.VALIDATION_FAILED, messages)


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = RequestParser()

    def route(self, rule: str, **options: Any) -> ViewDecorator:
        register_view: ViewDecorator = super().route(rule, **options)

        def decorate_view(view: View) -> View:
            view = self.doc(operationId=convert_to_camel_case(view.__name__))(view)
            return register_view(document_errors(ErrorCode.SERVICE_UNAVAILABLE)(view))

        return decorate_view

    def arguments(self, schema: type[Schema], *, location: str = "json") -> ViewDecorator:
        """Validate `location` with `schema` and pass its fields as keyword arguments."""
        parse_arguments = super().arguments(schema(), location=location, as_kwargs=True)
        errors = (ErrorCode.VALIDATION_FAILED, *(BODY_ERRORS if location == "json" else ()))
        return lambda view: document_errors(*errors)(parse_arguments(view))
