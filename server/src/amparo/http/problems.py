"""Renders every exception as problem details."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError, InterfaceError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from amparo import errors
from amparo.logs import log_exception
from amparo.schemas import FieldErrorCode

PROBLEM_MEDIA_TYPE = "application/problem+json"
MAX_FIELD_ERROR_COUNT = 100

TRANSIENT_SQLSTATE_PREFIXES = (
    "08",  # Connection exception.
    "25006",  # Read-only transaction: the server is a standby.
    "40",  # Deadlock or serialization failure.
    "53",  # Insufficient resources: connections, memory or disk.
    "57",  # Operator intervention: starting up, shutting down or cancelled.
    "58",  # I/O error.
)

ERRORS_BY_STATUS: dict[int, type[errors.ApiError]] = {
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.PayloadTooLargeError,
}

FIELD_ERROR_CODES_BY_TYPE = {
    **{code.value: code for code in FieldErrorCode},
    "missing": FieldErrorCode.REQUIRED,
    "extra_forbidden": FieldErrorCode.NOT_ALLOWED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "date_from_datetime_parsing": FieldErrorCode.INVALID_DATE,
}


def render_problem(error: errors.ApiError, headers: Mapping[str, str] | None = None) -> Response:
    problem = errors.Problem(
        status=error.status,
        code=error.code,
        title=HTTPStatus(error.status).phrase,
        detail=error.detail,
        **error.extensions,
    )
    body = problem.model_dump_json(by_alias=True, exclude_none=True)
    return Response(body, error.status, headers, PROBLEM_MEDIA_TYPE)


def convert_validation_error(details: ErrorDetails) -> errors.FieldError:
    """Keep the field and the reason. The input is left out: it may be a password or a CPF."""
    source, *path = details["loc"]
    return errors.FieldError(
        field=".".join(map(str, path)) or str(source),
        code=FIELD_ERROR_CODES_BY_TYPE.get(details["type"], FieldErrorCode.INVALID),
        message=details["msg"],
    )


def is_dependency_failure(error: Exception) -> bool:
    """Tell whether `error` comes from an unreachable database or disk, so a retry may succeed."""
    if isinstance(error, OSError | InterfaceError | PoolTimeoutError):
        return True
    if not isinstance(error, DBAPIError):
        return False
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES)


def render_unexpected_error(error: Exception) -> Response:
    log_exception("request_failed", error)
    if is_dependency_failure(error):
        return render_problem(errors.ServiceUnavailableError("A dependency is unavailable"))
    return render_problem(errors.InternalError("Unexpected server error"))


def add_problem_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.ApiError)
    async def handle_api_error(_: Request, error: errors.ApiError) -> Response:
        return render_problem(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        field_errors = map(convert_validation_error, error.errors()[:MAX_FIELD_ERROR_COUNT])
        return render_problem(errors.InvalidFieldsError(*field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> Response:
        error_class = ERRORS_BY_STATUS.get(error.status_code, errors.MalformedRequestError)
        return render_problem(error_class(error.detail), error.headers)
