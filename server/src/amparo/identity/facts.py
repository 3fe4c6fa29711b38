"""The facts of a contribution record that a question can ask about.

No text names an employer or a month, or a year that is an option elsewhere, so no question gives
away another's answer. Pay is never asked: the minimum wage would be too good a guess.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from amparo.clock import get_brasilia_date
from amparo.identity.names import format_employer_name
from amparo.identity.schemas import OPTION_COUNT
from amparo.retirement.models import ContributionCategory, ContributionPeriod

MIN_WORKING_AGE = 14
MONTH_NAMES = (
    "Janeiro",
    "Fevereiro",
    "Março",
    "Abril",
    "Maio",
    "Junho",
    "Julho",
    "Agosto",
    "Setembro",
    "Outubro",
    "Novembro",
    "Dezembro",
)


@dataclass(frozen=True)
class Fact:
    topic: str
    text: str
    answer: str
    # Every value that an option may have, in display order. None: any employer's name.
    possible_values: tuple[str, ...] | None = None
    is_hard_to_recall: bool = False

    @property
    def key(self) -> str:
        """Includes the answer, so that a corrected record gets a new question."""
        return f"{self.topic}:{self.answer}"


def list_facts(*, birth_date: date, periods: Sequence[ContributionPeriod]) -> list[Fact]:
    """Return the facts of `periods`, which are sorted by start date."""
    if not periods:
        return []
    first_year = periods[0].start_date.year
    year_options = compute_year_options(year=first_year, birth_date=birth_date)
    first_year_fact = Fact(
        topic="first_year",
        text="Em que ano começou seu primeiro emprego com registro ou sua primeira contribuição?",
        answer=str(first_year),
        possible_values=tuple(map(str, year_options)),
    )
    return [
        first_year_fact,
        *list_employer_facts(periods, last_year_option=year_options[-1]),
        *list_month_facts(periods),
    ]


def compute_year_options(*, year: int, birth_date: date) -> range:
    """Return the block of past years that contains `year`.

    Blocks are counted from the minimum working age, so a block is not centred on the answer.
    """
    offset = (year - birth_date.year - MIN_WORKING_AGE) % OPTION_COUNT
    latest_year = max(year, get_brasilia_date().year)
    stop = min(year - offset + OPTION_COUNT, latest_year + 1)
    return range(stop - OPTION_COUNT, stop)


def list_employer_facts(
    periods: Sequence[ContributionPeriod], *, last_year_option: int
) -> list[Fact]:
    """Return one fact for each company. A domestic employer is a private person, and is omitted."""
    facts_by_name: dict[str, Fact] = {}
    for period in periods:
        name = format_employer_name(period.employer_name)
        if period.category is not ContributionCategory.EMPLOYEE or not name:
            continue
        year = period.start_date.year
        text = (
            f"Em qual destas empresas você trabalhou em {year}?"
            if year > last_year_option
            else "Em qual destas empresas você já trabalhou?"
        )
        facts_by_name.setdefault(name, Fact(topic="employer", text=text, answer=name))
    return list(facts_by_name.values())


def list_month_facts(periods: Sequence[ContributionPeriod]) -> list[Fact]:
    first_start, last_start = periods[0].start_date, periods[-1].start_date
    end_dates = [period.end_date for period in periods if period.end_date]

    text = "Em que mês começou seu primeiro emprego com registro ou sua primeira contribuição?"
    facts = [build_month_fact("first_month", text, first_start)]
    if last_start != first_start:
        text = "Em que mês começou seu emprego ou período de contribuição mais recente?"
        facts.append(build_month_fact("last_start_month", text, last_start))
    if len(end_dates) == len(periods):
        text = "Em que mês terminou seu último emprego ou período de contribuição?"
        facts.append(build_month_fact("last_end_month", text, max(end_dates)))
    return facts


def build_month_fact(topic: str, text: str, day: date) -> Fact:
    return Fact(topic, text, MONTH_NAMES[day.month - 1], MONTH_NAMES, is_hard_to_recall=True)
