"""Bearer authentication for HTTP views."""

from functools import wraps
from typing import Any

from flask import Request
from flask_login import current_user

from duskpanel_hub.accounts.models import AccessToken, TokenKind
from duskpanel_hub.accounts.tokens import authenticate_token
from duskpanel_hub.blueprint import Blueprint, View, ViewDecorator, document_errors
from duskpanel_hub.errors import ApiError, ErrorCode
from duskpanel_hub.extensions import limiter, login_manager

# Valid in views under `require_token`.
current_token: AccessToken = current_user


@login_manager.request_loader
def load_request_token(request: Request) -> AccessToken | None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return authenticate_token(authorization.token)


def require_token(*kinds: TokenKind) -> ViewDecorator:
    """Restrict a view to tokens of `kinds`, and document that in OpenAPI."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def run_authorized_view(*args: Any, **kwargs: Any) -> Any:
            if not current_token.is_authenticated:
                raise ApiError(ErrorCode.INVALID_TOKEN)
            if current_token.kind not in kinds:
                raise ApiError(ErrorCode.WRONG_TOKEN_KIND)
            return view(*args, **kwargs)

        add_security = Blueprint.doc(security=[{kind.security_scheme: []} for kind in kinds])
        add_errors = document_errors(ErrorCode.INVALID_TOKEN, ErrorCode.WRONG_TOKEN_KIND)
        return add_errors(add_security(run_authorized_view))

    return decorate_view


def limit_by_address(view: View) -> View:
    """Rate limit a view that accepts or issues a guessable secret."""
    return document_errors(ErrorCode.RATE_LIMITED)(limiter.limit("10/minute")(view))
