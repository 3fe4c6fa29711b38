"""Writes a batch of rows in one statement."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from sqlalchemy import ARRAY, bindparam, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.database import Base


async def upsert_rows(
    session: AsyncSession,
    model: type[Base],
    rows: Iterable[Mapping[str, Any]],
    *,
    key: Sequence[str],
    immutable: Sequence[str] = (),
) -> int:
    """Insert `rows`, or replace the stored rows with the same `key`. Return how many changed.

    Each row names every column but `id`. Of rows with one key, the last counts. A stored row stays
    as it is if it equals the new one, or differs from it in an `immutable` column.
    """
    rows_by_key = {tuple(row[name] for name in key): row for row in rows}
    # Sorted, so that concurrent batches lock rows in the same order.
    unique_rows = [rows_by_key[row_key] for row_key in sorted(rows_by_key)]
    if not unique_rows:
        return 0

    table = Base.metadata.tables[model.__tablename__]
    names = list(unique_rows[0])
    # One array a column: a VALUES list takes several times as long to build and to plan.
    arrays = (
        bindparam(f"{name}_array", type_=ARRAY(table.c[name].type, dimensions=1)) for name in names
    )
    source = func.unnest(*arrays).table_valued(*names).render_derived()
    selected: dict[str, Any] = {name: source.c[name] for name in names}
    if "id" in table.c:
        selected["id"] = func.gen_random_uuid()

    statement = insert(table).from_select(list(selected), select(*selected.values()))
    new = statement.excluded
    replaced_names = [name for name in names if name not in key]
    condition = tuple_(*(table.c[name] for name in replaced_names)).is_distinct_from(
        tuple_(*(new[name] for name in replaced_names))
    )
    for name in immutable:
        condition &= table.c[name] == new[name]
    changed_keys = await session.scalars(
        statement.on_conflict_do_update(
            index_elements=key, set_={name: new[name] for name in replaced_names}, where=condition
        ).returning(table.c[key[0]]),
        {f"{name}_array": [row[name] for row in unique_rows] for name in names},
    )
    return len(changed_keys.all())
