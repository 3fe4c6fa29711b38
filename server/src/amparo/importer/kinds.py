"""Connects each kind of file to the schema and the write function that the operator API uses."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any, Generic, TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.benefits.schemas import BenefitInput
from amparo.benefits.service import upsert_benefits
from amparo.branches.schemas import BranchInput, MunicipalityInput
from amparo.branches.service import upsert_branches, upsert_municipalities
from amparo.importer import columns
from amparo.importer.columns import Column
from amparo.persons.schemas import PersonInput
from amparo.persons.service import upsert_persons
from amparo.retirement.periods import delete_periods, upsert_periods
from amparo.retirement.schemas import PeriodInput
from amparo.schemas import RequestModel, ShortText
from amparo.statements.operator_schemas import TYPES_BY_META_KIND, StatementEntryInput
from amparo.statements.service import replace_statement_lines

Row = TypeVar("Row")
Values = dict[str, Any]
"""The parsed cells of one line, by field. Empty cells are left out."""


class KindName(StrEnum):
    PERSONS = "persons"
    PERIODS = "periods"
    BENEFITS = "benefits"
    STATEMENT_ENTRIES = "statement-entries"
    BRANCHES = "branches"
    MUNICIPALITIES = "municipalities"


@dataclass(frozen=True, kw_only=True)
class ImportKind(Generic[Row]):
    columns: Sequence[Column]
    key_fields: Sequence[str]
    validate_row: Callable[[Values], Row]
    write_rows: Callable[[AsyncSession, list[Row]], Awaitable[int]]
    """Returns the number of changed rows. Its field errors end in `<row index>.<field>`."""
    is_grouped: bool = False
    """True: rows with one key are written together. False: they must be equal."""
    fields_by_model_location: Mapping[str, str] = field(default_factory=dict)
    """The field to name for a rule over several fields, which Pydantic reports on the model."""


class PeriodDeletion(RequestModel):
    source_id: ShortText


def validate_period(values: Values) -> PeriodInput | PeriodDeletion:
    if values.get("delete"):
        return PeriodDeletion.model_validate({"source_id": values.get("source_id", "")})
    return PeriodInput.model_validate({name: values[name] for name in values if name != "delete"})


async def write_periods(session: AsyncSession, rows: list[PeriodInput | PeriodDeletion]) -> int:
    periods = [row for row in rows if isinstance(row, PeriodInput)]
    source_ids = [row.source_id for row in rows if isinstance(row, PeriodDeletion)]
    return await upsert_periods(session, periods) + await delete_periods(session, source_ids)


def validate_statement_entry(values: Values) -> StatementEntryInput:
    entry = dict(values)
    meta = {
        column.field: entry.pop(column.field)
        for column in columns.STATEMENT_META_COLUMNS
        if column.field in entry
    }
    statement_type = TYPES_BY_META_KIND.get(meta.get("kind", ""))
    return StatementEntryInput.model_validate(entry | {"type": statement_type, "meta": meta})


KINDS: dict[KindName, ImportKind[Any]] = {
    KindName.PERSONS: ImportKind(
        columns=columns.PERSON_COLUMNS,
        key_fields=["cpf"],
        validate_row=PersonInput.model_validate,
        write_rows=upsert_persons,
    ),
    KindName.PERIODS: ImportKind(
        columns=columns.PERIOD_COLUMNS,
        key_fields=["source_id"],
        validate_row=validate_period,
        write_rows=write_periods,
    ),
    KindName.BENEFITS: ImportKind(
        columns=columns.BENEFIT_COLUMNS,
        key_fields=["number"],
        validate_row=BenefitInput.model_validate,
        write_rows=upsert_benefits,
        fields_by_model_location={"": "end_date"},
    ),
    KindName.STATEMENT_ENTRIES: ImportKind(
        columns=columns.STATEMENT_ENTRY_COLUMNS,
        key_fields=["benefit_number", "type", "reference"],
        validate_row=validate_statement_entry,
        write_rows=replace_statement_lines,
        is_grouped=True,
        fields_by_model_location={
            "": "reference",
            "type": "kind",
            "meta": "kind",
            "payroll_loan": "paid_instalment_count",
        },
    ),
    KindName.BRANCHES: ImportKind(
        columns=columns.BRANCH_COLUMNS,
        key_fields=["code"],
        validate_row=BranchInput.model_validate,
        write_rows=upsert_branches,
    ),
    KindName.MUNICIPALITIES: ImportKind(
        columns=columns.MUNICIPALITY_COLUMNS,
        key_fields=["ibge_code"],
        validate_row=MunicipalityInput.model_validate,
        write_rows=upsert_municipalities,
    ),
}
