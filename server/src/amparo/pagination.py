"""Keyset paging over (timestamp, id), newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import DateTime, Select, Uuid, bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from amparo.errors import MalformedRequestError
from amparo.schemas import ResponseModel

PAGE_SIZE = 20

Item = TypeVar("Item")
Statement = TypeVar("Statement", bound=Select[*tuple[Any, ...]])
Position = tuple[datetime, UUID]
Cursor = Annotated[str | None, Query(max_length=200, description="`nextCursor` of the last page")]

FIRST_POSITION: Position = (datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))
position_adapter: TypeAdapter[Position] = TypeAdapter(tuple[AwareDatetime, UUID])


class Page(ResponseModel, Generic[Item]):
    """Subclass this to name the schema: `class RequestPage(Page[RequestSummary])`."""

    items: list[Item]
    next_cursor: str | None


def paginate_statement(
    statement: Statement,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
) -> Statement:
    """Limit `statement` to one page. Execute it with the parameters of `decode_cursor`."""
    position = tuple_(
        bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
    )
    return (
        statement.where(tuple_(time_column, id_column) < position)
        .order_by(time_column.desc(), id_column.desc())
        .limit(PAGE_SIZE + 1)
    )


def decode_cursor(cursor: str | None) -> dict[str, object]:
    try:
        cursor_time, cursor_id = (
            position_adapter.validate_json(urlsafe_b64decode(cursor)) if cursor else FIRST_POSITION
        )
        return {"cursor_time": cursor_time.astimezone(UTC), "cursor_id": cursor_id}
    except (ValueError, OverflowError) as error:
        raise MalformedRequestError("cursor is not a nextCursor of this list") from error


def split_page(
    rows: Sequence[Item], get_position: Callable[[Item], Position]
) -> tuple[list[Item], str | None]:
    """Return the items and the next cursor from the rows of a paginated statement."""
    items = list(rows[:PAGE_SIZE])
    if len(rows) <= PAGE_SIZE:
        return items, None
    return items, urlsafe_b64encode(position_adapter.dump_json(get_position(items[-1]))).decode()
