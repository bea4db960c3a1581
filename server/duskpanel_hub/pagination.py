"""Keyset pagination, newest first. Rows inserted between two requests shift no page."""

from typing import Any

from marshmallow import fields, validate
from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from duskpanel_hub.extensions import db
from duskpanel_hub.schemas import CamelCaseSchema

MAX_SERIAL_ID = 2**53 - 1

Page = dict[str, Any]


class PageQuerySchema(CamelCaseSchema):
    cursor = fields.Integer(
        validate=validate.Range(1, MAX_SERIAL_ID),
        metadata={"description": "The previous page's `nextCursor`."},
    )
    limit = fields.Integer(load_default=30, validate=validate.Range(1, 100))


class PageSchema(CamelCaseSchema):
    next_cursor = fields.Integer(
        required=True, allow_none=True, metadata={"description": "Null on the last page."}
    )


def fetch_page(
    query: Select[Any], id_column: InstrumentedAttribute[int], limit: int, cursor: int | None = None
) -> Page:
    if cursor is not None:
        query = query.where(id_column < cursor)
    rows = db.session.scalars(query.order_by(id_column.desc()).limit(limit + 1)).all()
    items = rows[:limit]
    return {"items": items, "next_cursor": items[-1].id if len(rows) > limit else None}
