"""Account operations. Emails and passwords arrive normalized by their schema fields."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from duskpanel_hub.accounts.codes import hash_code
from duskpanel_hub.accounts.models import AccessToken, ResetMail, TokenKind, User
from duskpanel_hub.accounts.passwords import hash_password, verify_password
from duskpanel_hub.accounts.tokens import issue_token, revoke_tokens
from duskpanel_hub.clock import get_current_time
from duskpanel_hub.errors import ApiError, ErrorCode
from duskpanel_hub.extensions import db
from duskpanel_hub.mail import is_mail_configured


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def create_user(email: str, password: str) -> User:
    user = User(email=email, password_hash=hash_password(password))
    db.session.add(user)
    db.session.commit()
    return user


def create_session(email: str, password: str) -> tuple[User, str]:
    # The shared lock makes a concurrent password change wait, and then revoke this session too.
    user = db.session.scalar(select(User).filter_by(email=email).with_for_update(read=True))
    is_password_valid = verify_password(user.password_hash if user else None, password)
    if user is None or not is_password_valid:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    _, secret = issue_token(user.id, TokenKind.SESSION)
    db.session.commit()
    return user, secret


def confirm_password(user: User, password: str) -> None:
    if not verify_password(user.password_hash, password):
        raise ApiError(ErrorCode.WRONG_PASSWORD)


def set_password(user: User, password: str, kept_token_id: UUID | None = None) -> None:
    """Replace the password, void any reset code and end every session but `kept_token_id`."""
    user.password_hash = hash_password(password)
    user.reset_code_hash = None
    user.reset_code_expires_at = None
    revoke_tokens(
        AccessToken.user_id == user.id,
        AccessToken.kind == TokenKind.SESSION,
        AccessToken.id != kept_token_id,
    )


def queue_reset_mail(email: str) -> None:
    if not is_mail_configured():
        raise ApiError(ErrorCode.MAIL_NOT_CONFIGURED)
    db.session.execute(insert(ResetMail).values(email=email).on_conflict_do_nothing())
    db.session.commit()


def redeem_reset_code(email: str, code: str, new_password: str) -> None:
    user = db.session.scalar(
        select(User)
        .filter_by(email=email, reset_code_hash=hash_code(code))
        .where(User.reset_code_expires_at > get_current_time())
        .with_for_update(key_share=True)
    )
    if user is None:
        raise ApiError(ErrorCode.INVALID_RESET_CODE)
    set_password(user, new_password)


def delete_user(user: User) -> None:
    revoke_tokens(AccessToken.user_id == user.id)
    db.session.execute(delete(User).filter_by(id=user.id))
    db.session.commit()
