from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    StringConstraints,
    model_validator,
)

from amparo.catalogue.fields import Code
from amparo.persons.models import Sex
from amparo.retirement.models import ContributionCategory
from amparo.schemas import (
    CalendarDate,
    Cpf,
    Money,
    PastDate,
    RequestModel,
    ResponseModel,
    ShortText,
    reject_end_before_start,
)

MAX_BATCH_SIZE = 1000

Indicator = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z0-9-]+$", max_length=40
    ),
]
YearCount = Annotated[int, Field(ge=0, le=100)]


class ContributionPeriodView(ResponseModel):
    id: UUID
    employer_name: str
    start_date: date
    end_date: date | None = Field(description="Null while the period is open")
    category: ContributionCategory
    monthly_base: Money
    indicator: str | None = Field(description="One that starts with `P` is pending")


class PeriodRecord(ContributionPeriodView):
    source_id: str


class PeriodInput(RequestModel):
    """The whole period, keyed by `sourceId`. An omitted optional field is cleared."""

    source_id: ShortText
    cpf: Cpf
    employer_name: ShortText
    start_date: PastDate
    end_date: Annotated[CalendarDate, AfterValidator(reject_end_before_start)] | None = None
    category: ContributionCategory
    monthly_base: Annotated[Money, Field(ge=0)]
    indicator: Indicator | None = None


class PeriodBatch(RequestModel):
    periods: list[PeriodInput] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class PeriodBatchResult(ResponseModel):
    changed_count: int = Field(description="Periods that were created or differed")


class RetirementRuleView(ResponseModel):
    """One step of a rule. Rows that share `code` and `sex` are the steps of one rule."""

    id: UUID
    code: str
    name: str
    sex: Sex
    effective_from: date
    min_age: int
    min_age_months: int
    min_contribution_years: int
    min_points: int | None
    toll_percent: int | None
    min_years_at_cutoff: int | None
    cutoff_date: date | None
    counts_reduced_rate: bool


class RetirementRuleRecord(RetirementRuleView):
    active: bool


class RuleStepInput(RequestModel):
    """A whole step, keyed by `code`, `sex` and `effectiveFrom`. `name` names the whole rule."""

    code: Code
    name: ShortText
    sex: Sex
    effective_from: CalendarDate
    min_age: YearCount
    min_age_months: int = Field(default=0, ge=0, le=11)
    min_contribution_years: YearCount
    min_points: int | None = Field(default=None, ge=1, le=200)
    toll_percent: int | None = Field(default=None, ge=1, le=200)
    min_years_at_cutoff: YearCount | None = None
    cutoff_date: CalendarDate | None = None
    counts_reduced_rate: bool = True

    @model_validator(mode="after")
    def require_cutoff_date(self) -> Self:
        uses_cutoff = self.toll_percent is not None or self.min_years_at_cutoff is not None
        if uses_cutoff and self.cutoff_date is None:
            raise ValueError("tollPercent and minYearsAtCutoff require cutoffDate")
        return self
