from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints, model_validator

from amparo.catalogue.fields import Code
from amparo.clock import get_brasilia_date
from amparo.pagination import Page
from amparo.requests.models import ContactPreference, RequestStatus
from amparo.requests.schemas import RequestDetail, RequestSummary
from amparo.schemas import CalendarDate, LongText, RequestModel, ResponseModel, remove_separators

STATUSES_WITH_MESSAGE = (RequestStatus.PENDING_REQUIREMENT, RequestStatus.DENIED)


def reject_past_date(value: date) -> date:
    if value < get_brasilia_date():
        raise ValueError("Date must not be before today")
    return value


DueDate = Annotated[CalendarDate, AfterValidator(reject_past_date)]
Protocol = Annotated[
    str,
    StringConstraints(pattern=r"^[0-9]{12}$"),
    BeforeValidator(lambda value: remove_separators(str(value))),
]


class QueueFilters(RequestModel):
    status: RequestStatus | None = None
    service_code: Code | None = None
    contact_preference: ContactPreference | None = None
    person_id: UUID | None = None
    protocol: Protocol | None = None
    cursor: str | None = Field(default=None, max_length=200)


class RequesterFields(ResponseModel):
    person_id: UUID
    person_name: str
    phone: str | None = Field(description="Null without an account, or without a number in it")


class QueueEntry(RequesterFields, RequestSummary):
    contact_preference: ContactPreference


class QueuePage(Page[QueueEntry]):
    pass


class OperatorRequestDetail(RequesterFields, RequestDetail):
    pass


class StatusMove(RequestModel):
    status: RequestStatus
    message: LongText | None = Field(
        default=None, description="Required for a requirement and for a denial"
    )
    due_date: DueDate | None = Field(
        default=None, description="A requirement's last day; 30 days from today by default"
    )

    @model_validator(mode="after")
    def check_fields_for_status(self) -> Self:
        if self.status in STATUSES_WITH_MESSAGE and self.message is None:
            raise ValueError(f"message is required for status {self.status}")
        if self.due_date and self.status is not RequestStatus.PENDING_REQUIREMENT:
            raise ValueError("dueDate applies only to status pending_requirement")
        return self


class OperatorMessage(RequestModel):
    message: LongText


class DeadlineExtension(RequestModel):
    """Moves every requirement due from `dueFrom` until the day before `newDueDate`."""

    due_from: CalendarDate
    new_due_date: DueDate
    message: LongText | None = None

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.new_due_date <= self.due_from:
            raise ValueError("newDueDate must be after dueFrom")
        return self


class DeadlineExtensionResult(ResponseModel):
    extended_count: int
