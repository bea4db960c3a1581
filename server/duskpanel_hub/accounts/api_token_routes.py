from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select

from duskpanel_hub.accounts.authentication import current_token, require_token
from duskpanel_hub.accounts.models import AccessToken, TokenKind
from duskpanel_hub.accounts.schemas import (
    ApiTokenRequestSchema,
    ApiTokenSchema,
    CreatedApiTokenSchema,
)
from duskpanel_hub.accounts.tokens import issue_token, revoke_tokens
from duskpanel_hub.blueprint import Blueprint, document_errors
from duskpanel_hub.errors import ApiError, ErrorCode
from duskpanel_hub.extensions import db

blueprint = Blueprint("api-tokens", __name__, description="Tokens for automations.")


@blueprint.route("/api-tokens")
@require_token(TokenKind.SESSION)
@blueprint.response(200, ApiTokenSchema(many=True))
def list_api_tokens() -> Sequence[AccessToken]:
    """List API tokens, newest first."""
    return db.session.scalars(
        select(AccessToken)
        .filter_by(user_id=current_token.user_id, kind=TokenKind.API)
        .order_by(AccessToken.created_at.desc())
    ).all()


@blueprint.route("/api-tokens", methods=["POST"])
@require_token(TokenKind.SESSION)
@blueprint.arguments(ApiTokenRequestSchema)
@blueprint.response(201, CreatedApiTokenSchema)
def create_api_token(name: str) -> dict[str, Any]:
    """Create a token that can read panel status and send commands."""
    token, secret = issue_token(current_token.user_id, TokenKind.API, name)
    db.session.commit()
    return {"token": secret, "api_token": token}


@blueprint.route("/api-tokens/<uuid:token_id>", methods=["DELETE"])
@require_token(TokenKind.SESSION)
@blueprint.response(204)
@document_errors(ErrorCode.NOT_FOUND)
def revoke_api_token(token_id: UUID) -> None:
    """Revoke an API token."""
    revoked_count = revoke_tokens(
        AccessToken.id == token_id,
        AccessToken.user_id == current_token.user_id,
        AccessToken.kind == TokenKind.API,
    )
    if revoked_count == 0:
        raise ApiError(ErrorCode.NOT_FOUND)
