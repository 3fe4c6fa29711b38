from fastapi import APIRouter

from amparo.database import ReadConnection, Transaction
from amparo.declarations import verification
from amparo.declarations.schemas import DeclarationInput, DeclarationPage, DeclarationRecord
from amparo.declarations.service import issue_declaration, load_declaration, load_declaration_page
from amparo.idempotency.dependencies import Idempotency
from amparo.pagination import Cursor
from amparo.sessions.dependencies import CurrentCaller, ReadingCaller

router = APIRouter(tags=["declarations"])
router.include_router(verification.router)


@router.get("/declarations")
async def list_declarations(
    caller: ReadingCaller, connection: ReadConnection, cursor: Cursor = None
) -> DeclarationPage:
    """The caller's declarations, newest first."""
    return await load_declaration_page(connection, person_id=caller.user_id, cursor=cursor)


@router.post("/declarations", status_code=201)
async def create_declaration(
    caller: CurrentCaller, session: Transaction, idempotency: Idempotency, body: DeclarationInput
) -> DeclarationRecord:
    """Issue a declaration for a period within the benefit's life that ends today or earlier."""
    declaration_id = await idempotency.create_once(
        lambda: issue_declaration(session, person_id=caller.user_id, terms=body)
    )
    return await load_declaration(session, declaration_id=declaration_id, person_id=caller.user_id)
