from typing import Any

from duskpanel_hub.accounts import service
from duskpanel_hub.accounts.authentication import current_token, limit_by_address, require_token
from duskpanel_hub.accounts.models import AccessToken, TokenKind, User
from duskpanel_hub.accounts.schemas import (
    AccountDeletionSchema,
    AccountSchema,
    PasswordChangeSchema,
    PasswordResetSchema,
    ResetCodeRequestSchema,
    SessionSchema,
    SignInSchema,
)
from duskpanel_hub.accounts.tokens import revoke_tokens
from duskpanel_hub.blueprint import Blueprint, document_errors
from duskpanel_hub.errors import ErrorCode
from duskpanel_hub.extensions import limiter

# These hold however many client addresses the requests come from. Each view counts separately.
ATTEMPT_LIMIT_PER_EMAIL = "20/15 minutes"
MAIL_LIMIT_PER_EMAIL = "5/hour"

blueprint = Blueprint("accounts", __name__, description="Sessions, passwords and the account.")


@blueprint.route("/session", methods=["POST"])
@limit_by_address
@blueprint.arguments(SignInSchema)
@blueprint.response(201, SessionSchema)
@document_errors(ErrorCode.INVALID_CREDENTIALS)
def sign_in(email: str, password: str) -> dict[str, Any]:
    """Exchange an email and password for a session token."""
    with limiter.limit(ATTEMPT_LIMIT_PER_EMAIL, key_func=lambda: email):
        user, secret = service.create_session(email, password)
    return {"token": secret, "account": user}


@blueprint.route("/session", methods=["DELETE"])
@require_token(TokenKind.SESSION)
@blueprint.response(204)
def sign_out() -> None:
    """End the calling session."""
    revoke_tokens(AccessToken.id == current_token.id)


@blueprint.route("/account")
@require_token(TokenKind.SESSION)
@blueprint.response(200, AccountSchema)
def get_account() -> User:
    """Get the signed-in account."""
    return current_token.user


@blueprint.route("/account/password", methods=["PUT"])
@limit_by_address
@require_token(TokenKind.SESSION)
@blueprint.arguments(PasswordChangeSchema)
@blueprint.response(204)
@document_errors(ErrorCode.WRONG_PASSWORD)
def change_password(current_password: str, new_password: str) -> None:
    """Change the password and end all other sessions."""
    service.confirm_password(current_token.user, current_password)
    service.set_password(current_token.user, new_password, kept_token_id=current_token.id)


@blueprint.route("/account/deletion", methods=["POST"])
@limit_by_address
@require_token(TokenKind.SESSION)
@blueprint.arguments(AccountDeletionSchema)
@blueprint.response(204)
@document_errors(ErrorCode.WRONG_PASSWORD)
def delete_account(current_password: str) -> None:
    """Delete the account with its tokens, panels, backups and activity."""
    service.confirm_password(current_token.user, current_password)
    service.delete_user(current_token.user)


@blueprint.route("/password-reset/code", methods=["POST"])
@limit_by_address
@blueprint.arguments(ResetCodeRequestSchema)
@blueprint.response(204)
@document_errors(ErrorCode.MAIL_NOT_CONFIGURED)
def request_reset_code(email: str) -> None:
    """Mail a reset code, valid for 30 minutes. An unknown email gets the same response."""
    with limiter.limit(MAIL_LIMIT_PER_EMAIL, key_func=lambda: email):
        service.queue_reset_mail(email)


@blueprint.route("/password-reset", methods=["POST"])
@limit_by_address
@blueprint.arguments(PasswordResetSchema)
@blueprint.response(204)
@document_errors(ErrorCode.INVALID_RESET_CODE)
def reset_password(email: str, code: str, new_password: str) -> None:
    """Set a new password with a mailed code and end all sessions."""
    with limiter.limit(ATTEMPT_LIMIT_PER_EMAIL, key_func=lambda: email):
        service.redeem_reset_code(email, code, new_password)
