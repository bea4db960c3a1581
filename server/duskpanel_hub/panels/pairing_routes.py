from typing import Any

from duskpanel_hub.accounts.authentication import current_token, limit_by_address, require_token
from duskpanel_hub.accounts.models import TokenKind
from duskpanel_hub.blueprint import Blueprint, document_errors
from duskpanel_hub.errors import ErrorCode
from duskpanel_hub.panels import pairing
from duskpanel_hub.panels.models import Panel
from duskpanel_hub.panels.schemas import (
    PairingCodeSchema,
    PairingRequestSchema,
    PairingSchema,
    PanelIdentitySchema,
)
from duskpanel_hub.panels.service import lock_panel_by_token

blueprint = Blueprint("pairing", __name__, description="How a device joins and leaves the hub.")


@blueprint.route("/pairing-codes", methods=["POST"])
@limit_by_address
@require_token(TokenKind.SESSION)
@blueprint.response(201, PairingCodeSchema)
def create_pairing_code() -> dict[str, Any]:
    """Create a single-use pairing code."""
    return {
        "code": pairing.issue_pairing_code(current_token.user_id),
        "expires_in_seconds": pairing.PAIRING_CODE_LIFETIME.total_seconds(),
    }


@blueprint.route("/panel", methods=["POST"])
@limit_by_address
@blueprint.arguments(PairingRequestSchema)
@blueprint.response(201, PairingSchema)
@document_errors(ErrorCode.INVALID_PAIRING_CODE)
def pair_panel(code: str, name: str) -> dict[str, Any]:
    """Exchange a pairing code for a panel token."""
    panel, secret = pairing.redeem_pairing_code(code, name)
    return {"token": secret, "panel": panel}


@blueprint.route("/panel")
@require_token(TokenKind.PANEL)
@blueprint.response(200, PanelIdentitySchema)
def get_own_panel() -> Panel:
    """Get the calling panel's id and current name."""
    return lock_panel_by_token(current_token.id)


@blueprint.route("/panel", methods=["DELETE"])
@require_token(TokenKind.PANEL)
@blueprint.response(204)
def unpair_own_panel() -> None:
    """Unpair the calling panel. Its backups remain."""
    pairing.remove_panel(current_token.id)
