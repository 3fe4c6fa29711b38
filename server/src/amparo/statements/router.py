from typing import Annotated

from fastapi import APIRouter, Query

from amparo.database import ReadConnection
from amparo.sessions.dependencies import ReadingCaller
from amparo.statements.payments import load_latest_payments
from amparo.statements.queries import load_statement
from amparo.statements.schemas import LatestPayment, Statement, StatementQuery

router = APIRouter(tags=["statements"])


@router.get("/statements")
async def get_statement(
    caller: ReadingCaller, connection: ReadConnection, query: Annotated[StatementQuery, Query()]
) -> Statement:
    """Entries, newest first, for at most 120 references.

    The default range is the newest six months of payments, year of income tax or month of loans.
    The contribution record is always whole.
    """
    return await load_statement(connection, person_id=caller.user_id, query=query)


@router.get("/statements/latest-payments")
async def list_latest_payments(
    caller: ReadingCaller, connection: ReadConnection
) -> list[LatestPayment]:
    """The newest payment of each active benefit."""
    return await load_latest_payments(connection, person_id=caller.user_id)
