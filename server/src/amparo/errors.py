"""Domain errors and their RFC 9457 representation.

A domain declares its errors as subclasses of ApiError. Each subclass's `code` is listed in OpenAPI.
"""

from datetime import datetime
from typing import ClassVar, TypedDict, Unpack
from uuid import UUID

from pydantic import ConfigDict

from amparo.schemas import FieldErrorCode, ResponseModel


class FieldError(ResponseModel):
    field: str
    code: FieldErrorCode
    message: str


class Problem(ResponseModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    status: int
    code: str
    title: str
    detail: str
    field_errors: list[FieldError] | None = None
    attempts_left: int | None = None
    unlock_at: datetime | None = None
    conflicting_id: UUID | None = None


class ProblemExtensions(TypedDict, total=False):
    field_errors: list[FieldError]
    attempts_left: int
    unlock_at: datetime
    conflicting_id: UUID


class ApiError(Exception):
    """`detail` is for programmers, and never holds a password, token, CPF or form answer."""

    status: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, detail: str, **extensions: Unpack[ProblemExtensions]) -> None:
        super().__init__(detail)
        self.detail = detail
        self.extensions = extensions


class MalformedRequestError(ApiError):
    status = 400
    code = "malformed_request"


class UnauthenticatedError(ApiError):
    status = 401
    code = "unauthenticated"


class NotFoundError(ApiError):
    status = 404
    code = "not_found"


class MethodNotAllowedError(ApiError):
    status = 405
    code = "method_not_allowed"


class PayloadTooLargeError(ApiError):
    status = 413
    code = "payload_too_large"


class InvalidFieldsError(ApiError):
    status = 422
    code = "invalid_fields"

    def __init__(self, *field_errors: FieldError) -> None:
        detail = "; ".join(f"{error.field}: {error.message}" for error in field_errors)
        super().__init__(detail, field_errors=list(field_errors))


class ThrottledError(ApiError):
    status = 429
    code = "throttled"


class InternalError(ApiError):
    status = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
