from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from duskpanel_hub.accounts.codes import generate_code, hash_code
from duskpanel_hub.accounts.models import AccessToken, TokenKind
from duskpanel_hub.accounts.tokens import issue_token, revoke_tokens
from duskpanel_hub.activity.models import ActivityKind
from duskpanel_hub.activity.service import record_activity
from duskpanel_hub.clock import get_current_time
from duskpanel_hub.errors import ApiError, ErrorCode
from duskpanel_hub.extensions import db
from duskpanel_hub.panels.models import PairingCode, Panel
from duskpanel_hub.panels.service import identity_schema, lock_panel_by_token, publish_panel
from duskpanel_hub.realtime import publish_on_commit

PAIRING_CODE_LIFETIME = timedelta(minutes=10)


def issue_pairing_code(user_id: UUID) -> str:
    code = generate_code()
    expires_at = get_current_time() + PAIRING_CODE_LIFETIME
    db.session.add(PairingCode(code_hash=hash_code(code), user_id=user_id, expires_at=expires_at))
    db.session.commit()
    return code


def redeem_pairing_code(code: str, name: str) -> tuple[Panel, str]:
    # One statement checks and consumes the code, so only one of two concurrent requests gets it.
    user_id = db.session.scalar(
        delete(PairingCode)
        .filter_by(code_hash=hash_code(code))
        .where(PairingCode.expires_at > get_current_time())
        .returning(PairingCode.user_id)
    )
    if user_id is None:
        raise ApiError(ErrorCode.INVALID_PAIRING_CODE)
    panel, secret = add_panel(user_id, name)
    publish_panel(panel)
    record_activity(panel, ActivityKind.PANEL_PAIRED)
    db.session.commit()
    return panel, secret


def add_panel(user_id: UUID, name: str) -> tuple[Panel, str]:
    """Add a panel to the caller's transaction. Return it with its token's secret."""
    token, secret = issue_token(user_id, TokenKind.PANEL)
    panel = Panel(user_id=user_id, token_id=token.id, name=name)
    db.session.add(panel)
    db.session.flush()
    return panel, secret


def remove_panel(token_id: UUID) -> None:
    # Socket handlers lock the token and then the panel. The same order here avoids a deadlock.
    db.session.execute(select(AccessToken.id).filter_by(id=token_id).with_for_update())
    panel = lock_panel_by_token(token_id)
    publish_on_commit(panel.user_id, "panel_removed", identity_schema.dump(panel))
    record_activity(panel, ActivityKind.PANEL_UNPAIRED)
    revoke_tokens(AccessToken.id == token_id)
