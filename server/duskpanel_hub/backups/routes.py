from typing import Any
from uuid import UUID

from flask import Response, request
from sqlalchemy import func, select

from duskpanel_hub.accounts.authentication import current_token, require_token
from duskpanel_hub.accounts.models import TokenKind
from duskpanel_hub.backups.models import Backup
from duskpanel_hub.backups.schemas import (
    BackupPageSchema,
    BackupQuerySchema,
    BackupSchema,
    ExportFileSchema,
)
from duskpanel_hub.backups.service import store_backup
from duskpanel_hub.blueprint import Blueprint, document_errors, read_body_text
from duskpanel_hub.errors import ApiError, ErrorCode
from duskpanel_hub.extensions import db
from duskpanel_hub.pagination import MAX_SERIAL_ID, Page, fetch_page
from duskpanel_hub.panels.service import lock_panel_by_token

MAX_BACKUP_BYTES = 256 * 1024
BACKUP_PATH = f"/backups/<int(min=1, max={MAX_SERIAL_ID}):backup_id>"

blueprint = Blueprint("backups", __name__, description="The export files that panels upload.")


@blueprint.route("/panel/backups", methods=["POST"])
@require_token(TokenKind.PANEL)
@blueprint.arguments(ExportFileSchema)
@blueprint.response(201, BackupSchema)
@blueprint.alt_response(
    200, schema=BackupSchema, description="Identical to the newest backup", success=True
)
def upload_backup(**_envelope: Any) -> tuple[Backup, int]:
    """Store the calling panel's export file, of at most 256 kB. The newest 20 are kept."""
    if len(request.get_data()) > MAX_BACKUP_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
    content = read_body_text(request)
    backup, is_created = store_backup(lock_panel_by_token(current_token.id), content)
    return backup, 201 if is_created else 200


@blueprint.route("/backups")
@require_token(TokenKind.SESSION)
@blueprint.arguments(BackupQuerySchema, location="query")
@blueprint.response(200, BackupPageSchema)
def list_backups(
    limit: int, latest_only: bool, cursor: int | None = None, panel_id: UUID | None = None
) -> Page:
    """List backups, newest first, including those of unpaired panels."""
    query = select(Backup).filter_by(user_id=current_token.user_id)
    if panel_id:
        query = query.filter_by(panel_id=panel_id)
    if latest_only:
        latest_ids = query.with_only_columns(func.max(Backup.id)).group_by(Backup.panel_id)
        query = query.where(Backup.id.in_(latest_ids))
    return fetch_page(query, Backup.id, limit, cursor)


@blueprint.route(f"{BACKUP_PATH}/content")
@require_token(TokenKind.SESSION)
@blueprint.response(200, ExportFileSchema)
@document_errors(ErrorCode.NOT_FOUND)
def download_backup(backup_id: int) -> Response:
    """Get the export file exactly as it was uploaded."""
    return Response(_get_owned_backup(backup_id).content, mimetype="application/json")


@blueprint.route(BACKUP_PATH, methods=["DELETE"])
@require_token(TokenKind.SESSION)
@blueprint.response(204)
@document_errors(ErrorCode.NOT_FOUND)
def delete_backup(backup_id: int) -> None:
    """Delete a backup. Its copy in the bucket remains."""
    db.session.delete(_get_owned_backup(backup_id))
    db.session.commit()


def _get_owned_backup(backup_id: int) -> Backup:
    backup: Backup = db.first_or_404(
        select(Backup).filter_by(id=backup_id, user_id=current_token.user_id)
    )
    return backup
