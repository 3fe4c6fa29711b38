from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from amparo.schemas import Cpf, PastDate, RequestModel, ResponseModel, ShortText, StateCode

QUESTION_COUNT = 4
OPTION_COUNT = 6

OptionIndex = Annotated[int, Field(ge=0, lt=OPTION_COUNT)]


class IdentityCheckInput(RequestModel):
    cpf: Cpf
    full_name: ShortText
    birth_date: PastDate
    mother_name: ShortText
    birth_state: StateCode


class Question(ResponseModel):
    id: UUID
    text: str
    options: list[str]


class QuestionSet(ResponseModel):
    id: UUID
    questions: list[Question]
    expires_at: datetime
    attempts_left: int


class IdentityAnswersInput(RequestModel):
    question_set_id: UUID
    option_indexes: list[OptionIndex] = Field(
        min_length=QUESTION_COUNT,
        max_length=QUESTION_COUNT,
        description="The index of the chosen option for each question, in the set's order",
    )


class RegistrationCodeInput(RequestModel):
    cpf: Cpf
    code: ShortText


class RegistrationGrant(ResponseModel):
    registration_token: str
    expires_at: datetime
    is_recovery: bool = Field(description="The account exists, and its login will be replaced")


class IssuedRegistrationCode(ResponseModel):
    code: str
    expires_at: datetime
