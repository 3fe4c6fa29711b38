"""A reference is the year (`2026`) or month (`2026-12`) of an entry. References sort as text."""

from typing import Annotated

from pydantic import StringConstraints

from amparo.statements.models import StatementType

Reference = Annotated[str, StringConstraints(pattern=r"^(19|20)[0-9]{2}(-(0[1-9]|1[0-2]))?$")]


def is_month(reference: str) -> bool:
    return "-" in reference


def matches_type(reference: str, statement_type: StatementType) -> bool:
    """Income tax is by year, and every other type by month."""
    return is_month(reference) != (statement_type is StatementType.INCOME_TAX)


def shift_reference(reference: str, offset: int) -> str:
    """Return the reference `offset` months or years later, in the unit of `reference`."""
    if not is_month(reference):
        return str(int(reference) + offset)
    year, month = map(int, reference.split("-"))
    year_offset, month_index = divmod(month - 1 + offset, 12)
    return f"{year + year_offset}-{month_index + 1:02d}"
