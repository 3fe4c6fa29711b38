"""Lists of a person's requests.

These are the API's most frequent reads, so rows go to JSON without a model in between. The
columns of SUMMARIES are exactly the fields of RequestSummary. Its enums are read as text, which
halves the time to serialise a page.
"""

from operator import itemgetter
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Text, bindparam, select, type_coerce

from amparo.catalogue.models import ServiceType
from amparo.database import Executor
from amparo.pagination import decode_cursor, paginate_statement, split_page
from amparo.requests.models import CLOSED_STATUSES, RequestStatus, ServiceRequest

SUMMARIES = select(
    ServiceRequest.id,
    ServiceRequest.protocol,
    ServiceType.code.label("service_code"),
    ServiceType.name.label("service_name"),
    type_coerce(ServiceType.category, Text).label("service_category"),
    ServiceType.requires_assessment,
    type_coerce(ServiceRequest.status, Text).label("status"),
    ServiceRequest.requirement_due_date,
    ServiceRequest.created_at,
    ServiceRequest.updated_at,
).join_from(ServiceRequest, ServiceType)
SUMMARY_KEYS = [to_camel(column.name) for column in SUMMARIES.selected_columns]

OWN_SUMMARIES = SUMMARIES.where(ServiceRequest.person_id == bindparam("person_id"))
SUMMARY_PAGE = paginate_statement(OWN_SUMMARIES, ServiceRequest.updated_at, ServiceRequest.id)
SUMMARY_PAGE_BY_STATUS = SUMMARY_PAGE.where(ServiceRequest.status == bindparam("status"))
OPEN_SUMMARIES = OWN_SUMMARIES.where(ServiceRequest.status.not_in(CLOSED_STATUSES)).order_by(
    ServiceRequest.updated_at.desc(), ServiceRequest.id.desc()
)


async def load_summary_page(
    executor: Executor, *, person_id: UUID, status: RequestStatus | None, cursor: str | None
) -> dict[str, Any]:
    """Return the content of a RequestPage, most recently updated first."""
    statement = SUMMARY_PAGE_BY_STATUS if status else SUMMARY_PAGE
    parameters = {"person_id": person_id, "status": status, **decode_cursor(cursor)}
    rows = await executor.execute(statement, parameters)
    summaries = [dict(zip(SUMMARY_KEYS, row, strict=True)) for row in rows.all()]
    items, next_cursor = split_page(summaries, itemgetter("updatedAt", "id"))
    return {"items": items, "nextCursor": next_cursor}


async def load_open_summaries(executor: Executor, *, person_id: UUID) -> list[dict[str, Any]]:
    rows = await executor.execute(OPEN_SUMMARIES, {"person_id": person_id})
    return [dict(zip(SUMMARY_KEYS, row, strict=True)) for row in rows.all()]
