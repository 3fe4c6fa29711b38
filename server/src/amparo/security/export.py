"""A copy of everything that the agency holds about a person."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Table,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    select,
)

from amparo.clock import get_current_time
from amparo.database import Executor
from amparo.metadata import load_metadata
from amparo.security.schemas import AccountExport

EXPORTED_TABLES = (
    "insured_persons",
    "users",
    "user_sessions",
    "device_credentials",
    "bank_accounts",
    "contribution_periods",
    "benefits",
    "statement_entries",
    "declarations",
    "service_requests",
    "request_events",
    "request_attachments",
    "uploads",
    "appointments",
    "ombudsman_messages",
    "notifications",
)
EXCLUDED_TABLES = {
    "identity_questions": "holds the answers that register or recover the account",
    "identity_verifications": "holds the open question set and the failure count",
    "registration_codes": "holds a hash of a single-use secret",
    "registration_tokens": "holds a hash of a single-use secret",
    "password_reset_codes": "holds a hash of a single-use secret",
    "email_change_codes": "holds a hash of a single-use secret",
    "idempotency_records": "holds only the keys of recent retries",
}
EXCLUDED_COLUMN_SUFFIXES = ("_hash", "idempotency_key")
# A reference to one of these tables is exported with the row's name, since an id tells nothing.
NAME_LABELS = {"service_types": "service_name", "branches": "branch_name"}


async def export_account(executor: Executor, *, person_id: UUID) -> AccountExport:
    tables = {}
    for table_name in EXPORTED_TABLES:
        result = await executor.execute(select_owned_rows(table_name), {"person_id": person_id})
        tables[table_name] = [dict(row) for row in result.mappings()]
    return AccountExport(exported_at=get_current_time(), tables=tables)


@cache
def select_owned_rows(table_name: str) -> Select[Any]:
    table = load_metadata().tables[table_name]
    columns = [column for column in table.c if not column.name.endswith(EXCLUDED_COLUMN_SUFFIXES)]
    names = [
        select(key.column.table.c.name)
        .where(key.column == key.parent)
        .label(NAME_LABELS[key.column.table.name])
        for key in table.foreign_keys
        if key.column.table.name in NAME_LABELS
    ]
    return select(*columns, *names).where(build_owner_condition(table)).order_by(*table.primary_key)


def build_owner_condition(table: Table) -> ColumnElement[bool]:
    person_id = bindparam("person_id", type_=Uuid)
    if table.name in {"insured_persons", "users"}:
        return table.c.id == person_id
    for column_name in ("person_id", "user_id"):
        if column_name in table.c:
            return table.c[column_name] == person_id
    requests = load_metadata().tables["service_requests"]
    request_ids = select(func.array_agg(requests.c.id)).where(requests.c.person_id == person_id)
    # With IN, PostgreSQL may scan the whole table for a person who has many requests.
    return table.c.request_id == any_(cast(request_ids.scalar_subquery(), ARRAY(Uuid)))
