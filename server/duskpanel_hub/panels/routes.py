from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from duskpanel_hub.accounts.authentication import current_token, require_token
from duskpanel_hub.accounts.models import TokenKind
from duskpanel_hub.blueprint import Blueprint, document_errors
from duskpanel_hub.errors import ErrorCode
from duskpanel_hub.extensions import db
from duskpanel_hub.panels.commands import relay_command
from duskpanel_hub.panels.models import Panel
from duskpanel_hub.panels.pairing import remove_panel
from duskpanel_hub.panels.schemas import PanelSchema, PanelUpdateSchema
from duskpanel_hub.panels.service import update_settings
from duskpanel_hub.panels.socket_schemas import COMMAND_REFUSALS, CommandSchema

blueprint = Blueprint("panels", __name__, description="The owner's panels.")


@blueprint.route("/panels")
@require_token(TokenKind.SESSION, TokenKind.API)
@blueprint.response(200, PanelSchema(many=True))
def list_panels() -> Sequence[Panel]:
    """List all panels in the order of pairing, with their status and open alerts."""
    query = (
        select(Panel)
        .filter_by(user_id=current_token.user_id)
        .options(joinedload(Panel.open_alerts))
        .order_by(Panel.paired_at, Panel.id)
    )
    return db.session.scalars(query).unique().all()


@blueprint.route("/panels/<uuid:panel_id>")
@require_token(TokenKind.SESSION, TokenKind.API)
@blueprint.response(200, PanelSchema)
@document_errors(ErrorCode.NOT_FOUND)
def get_panel(panel_id: UUID) -> Panel:
    """Get one panel."""
    return _get_owned_panel(panel_id)


@blueprint.route("/panels/<uuid:panel_id>", methods=["PATCH"])
@require_token(TokenKind.SESSION)
@blueprint.arguments(PanelUpdateSchema)
@blueprint.response(200, PanelSchema)
@document_errors(ErrorCode.NOT_FOUND)
def update_panel(
    panel_id: UUID, name: str | None = None, alerts_enabled: bool | None = None
) -> Panel:
    """Rename a panel or switch its alerts. Switching them off ends open alerts without a mail."""
    panel = _get_owned_panel(panel_id, for_update=True)
    update_settings(panel, name, alerts_enabled)
    return panel


@blueprint.route("/panels/<uuid:panel_id>", methods=["DELETE"])
@require_token(TokenKind.SESSION)
@blueprint.response(204)
@document_errors(ErrorCode.NOT_FOUND)
def unpair_panel(panel_id: UUID) -> None:
    """Unpair a panel and revoke its token. Its backups remain."""
    remove_panel(_get_owned_panel(panel_id).token_id)


@blueprint.route("/panels/<uuid:panel_id>/commands", methods=["POST"])
@require_token(TokenKind.SESSION, TokenKind.API)
@blueprint.arguments(CommandSchema)
@blueprint.response(204)
@document_errors(
    ErrorCode.NOT_FOUND,
    ErrorCode.PANEL_OFFLINE,
    *COMMAND_REFUSALS.values(),
    ErrorCode.INVALID_ACKNOWLEDGEMENT,
    ErrorCode.COMMAND_TIMEOUT,
)
def send_command(panel_id: UUID, **command: str) -> None:
    """Send a command and wait up to 5 seconds for the acknowledgement. Nothing is queued."""
    relay_command(current_token.user_id, panel_id, command)


def _get_owned_panel(panel_id: UUID, *, for_update: bool = False) -> Panel:
    query = select(Panel).filter_by(id=panel_id, user_id=current_token.user_id)
    panel: Panel = db.first_or_404(query.with_for_update() if for_update else query)
    return panel
