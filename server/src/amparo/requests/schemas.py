from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    StringConstraints,
    model_validator,
)
from pydantic_core import PydanticCustomError

from amparo.accounts.passwords import Password
from amparo.catalogue.fields import MAX_ANSWER_LENGTH, MAX_FIELD_COUNT
from amparo.catalogue.formats import TextFormat
from amparo.catalogue.models import ServiceCategory
from amparo.pagination import Page
from amparo.requests.models import ContactPreference, EventAuthor, EventKind, RequestStatus
from amparo.schemas import (
    FieldErrorCode,
    PastDate,
    RequestModel,
    ResponseModel,
    ShortText,
    Text,
    reject_end_before_start,
)

MAX_PERIOD_COUNT = 1000

SubmittedKey = Annotated[str, StringConstraints(max_length=40)]
AnswerText = Annotated[Text, StringConstraints(max_length=MAX_ANSWER_LENGTH)]
ShortNote = Annotated[Text, StringConstraints(max_length=500)]
# Above the limit of 5 photos, so that a sixth one gets the error `too_many_photos`.
UploadIds = Annotated[list[UUID], Field(max_length=20)]


class PeriodVerdict(RequestModel):
    period_id: UUID
    confirmed: bool
    reason: ShortNote | None = Field(default=None, description="Required unless `confirmed`")

    @model_validator(mode="after")
    def require_reason(self) -> Self:
        if not self.confirmed and not self.reason:
            raise PydanticCustomError(
                FieldErrorCode.REQUIRED.value, "reason is required unless confirmed is true"
            )
        return self


class MissingPeriodReport(RequestModel):
    employer_name: ShortText
    start_date: PastDate
    end_date: Annotated[PastDate, AfterValidator(reject_end_before_start)] | None = None


class PeriodReviewSubmission(RequestModel):
    periods: list[PeriodVerdict] = Field(
        max_length=MAX_PERIOD_COUNT, description="One for each of the caller's periods"
    )
    missing_periods: list[MissingPeriodReport] = Field(default=[], max_length=50)


class RequestSubmission(RequestModel):
    service_type_id: UUID
    answers: dict[SubmittedKey, AnswerText] = Field(
        default={}, max_length=MAX_FIELD_COUNT, description="By field key. Blank means unanswered"
    )
    photos: dict[SubmittedKey, UploadIds] = Field(
        default={}, max_length=MAX_FIELD_COUNT, description="Upload ids by field key, 5 in all"
    )
    contact_preference: ContactPreference = ContactPreference.APP
    appealed_request_id: UUID | None = None
    period_review: PeriodReviewSubmission | None = None
    password: Password | None = Field(default=None, repr=False)


class DocumentSubmission(RequestModel):
    upload_ids: UploadIds = Field(min_length=1)
    replaced_upload_ids: UploadIds = Field(
        default=[], description="Current photos to replace, when answering a requirement"
    )
    note: AnswerText | None = None


class RequestSummary(ResponseModel):
    id: UUID
    protocol: str
    service_code: str
    service_name: str
    service_category: ServiceCategory
    requires_assessment: bool
    status: RequestStatus
    requirement_due_date: date | None
    created_at: datetime
    updated_at: datetime


class RequestPage(Page[RequestSummary]):
    pass


class RequestEventView(ResponseModel):
    id: UUID
    kind: EventKind
    status: RequestStatus
    message: str | None
    author: EventAuthor
    at: datetime


class AnswerLabel(ResponseModel):
    """How a field read when the request was submitted."""

    key: str
    label: str
    format: TextFormat | Literal["date", "choice"]
    choice_label: str | None = None


class AnswerView(AnswerLabel):
    value: str = Field(description="The canonical form, such as `2026-12-18` or `1234.50`")


class RequestPhotoView(ResponseModel):
    upload_id: UUID
    field_key: str | None = Field(description="Null for a photo sent after the form")
    label: str | None
    sent_at: datetime
    replaced_at: datetime | None = Field(description="Always null for the request's owner")


class MissingPeriodView(ResponseModel):
    employer_name: str
    start_date: date
    end_date: date | None


class ReviewedPeriodView(MissingPeriodView):
    period_id: UUID
    confirmed: bool
    reason: str | None


class PeriodReviewView(ResponseModel):
    periods: list[ReviewedPeriodView]
    missing_periods: list[MissingPeriodView]


class RequirementView(ResponseModel):
    message: str | None
    due_date: date


class DenialView(ResponseModel):
    reason: str | None
    appeal_due_date: date
    appeal_request_id: UUID | None = Field(description="The latest appeal that is not cancelled")


class RequestDetail(RequestSummary):
    service_type_id: UUID
    contact_preference: ContactPreference
    requirement: RequirementView | None
    denial: DenialView | None
    events: list[RequestEventView] = Field(description="Oldest first")
    answers: list[AnswerView]
    attachments: list[RequestPhotoView]
    period_review: PeriodReviewView | None
    appealed_request: RequestSummary | None
