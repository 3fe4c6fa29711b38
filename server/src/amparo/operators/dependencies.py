from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from amparo.database import Transaction
from amparo.errors import UnauthenticatedError
from amparo.operators.models import AuditEntry
from amparo.operators.service import get_operator_name, record_action

operator_key_scheme = HTTPBearer(scheme_name="OperatorKey", auto_error=False)


async def authenticate_operator(
    request: Request,
    session: Transaction,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(operator_key_scheme)],
) -> AuditEntry:
    """Check the key and record the call in the route's transaction, so both commit or neither.

    Every operator route has this dependency, and therefore uses Transaction for reads too.
    """
    if credentials is None:
        raise UnauthenticatedError("Authorization header with an operator key is required")
    operator_name = await get_operator_name(session, key=credentials.credentials)
    path = request.scope["raw_path"].decode("latin-1")
    return record_action(
        session,
        operator_name=operator_name,
        action=f"{request.method} {path}",
        record_keys=request.path_params.values(),
    )


Audit = Annotated[AuditEntry, Depends(authenticate_operator, scope="function")]
"""This call's entry, for a route whose records are named in the body and not in the path."""
