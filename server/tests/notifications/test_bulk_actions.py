from datetime import date

from sqlalchemy import event

from amparo.database import database
from amparo.requests.models import ContactPreference
from amparo.requests.operator_schemas import DeadlineExtension
from amparo.requests.operator_service import extend_deadlines
from tests.support.factories import create_requirement
from tests.support.queries import list_notification_kinds

EXTENSION = DeadlineExtension(
    due_from=date(2127, 3, 1), new_due_date=date(2127, 3, 24), message="Prazo prorrogado."
)


async def test_deadline_extension_runs_no_statement_per_request(user):
    for _ in range(20):
        await create_requirement(
            user, date(2127, 3, 14), contact_preference=ContactPreference.EMAIL
        )
    statements = []

    async with database.begin() as session:
        connection = (await session.connection()).sync_connection
        event.listen(connection, "before_cursor_execute", lambda *call: statements.append(call[2]))
        await extend_deadlines(session, extension=EXTENSION)

    assert await list_notification_kinds() == ["deadline_extended"] * 20
    assert len(statements) < 10
