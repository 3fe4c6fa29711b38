"""Each person's contribution periods."""

from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.retirement.models import ContributionCategory, ContributionPeriod
from seed.dates import TODAY, add_years, build_date
from seed.people import NEW_USER_ID, RETIREE_ID, UNREGISTERED_ID, WORKER_ID

WORKER_CONTRIBUTION_YEARS = 13


class Period(NamedTuple):
    employer_name: str
    start_date: date
    end_date: date | None
    monthly_base: Decimal
    category: ContributionCategory = ContributionCategory.EMPLOYEE


def build_worker_periods() -> list[Period]:
    """Return periods that add up to exactly WORKER_CONTRIBUTION_YEARS today. Two overlap."""
    first_job = Period(
        "Tecelagem Santa Rita",
        build_date(years_ago=22, month=3, day=1),
        build_date(years_ago=18, month=8, day=31),
        Decimal("980.00"),
    )
    second_job = Period(
        "Padaria Flor do Trigo",
        build_date(years_ago=14, month=2, day=1),
        build_date(years_ago=10, month=6, day=30),
        Decimal("1450.00"),
    )
    overlapping_period = Period(
        "Recolhimento por conta própria",
        build_date(years_ago=12, month=1, day=1),
        build_date(years_ago=12, month=12, day=31),
        Decimal("880.00"),
        ContributionCategory.SELF_EMPLOYED,
    )
    one_day = timedelta(days=1)  # A period includes both of its end dates.
    total_time = add_years(first_job.start_date, WORKER_CONTRIBUTION_YEARS) - first_job.start_date
    remaining_time = total_time
    for job in (first_job, second_job):
        remaining_time -= job.end_date - job.start_date + one_day
    current_job = Period(
        "Mercado Boa Colheita", TODAY - remaining_time + one_day, None, Decimal("2380.00")
    )
    return [first_job, second_job, overlapping_period, current_job]


RETIREE_PERIODS = [
    Period(
        "Usina Vale do Capibaribe",
        build_date(years_ago=48, month=4, day=1),
        build_date(years_ago=33, month=10, day=31),
        Decimal("1320.00"),
    ),
    Period(
        "Viação Maré Alta",
        build_date(years_ago=25, month=1, day=15),
        build_date(years_ago=7, month=12, day=31),
        Decimal("3650.00"),
    ),
]

NEW_USER_PERIODS = [
    Period("Gráfica Araucária", build_date(years_ago=9, month=5, day=2), None, Decimal("4200.00"))
]

UNREGISTERED_PERIODS = [
    Period("Confecções Mar Aberto", date(2001, 3, 1), date(2004, 8, 31), Decimal("640.00")),
    Period("Hotel Ladeira Real", date(2006, 2, 1), date(2009, 11, 30), Decimal("910.00")),
    Period("Transportes Serra Azul", date(2011, 5, 2), date(2014, 6, 30), Decimal("1380.00")),
    Period("Farmácia Bom Remédio", date(2016, 1, 4), date(2021, 9, 30), Decimal("1920.00")),
]


async def seed_contributions(session: AsyncSession) -> None:
    periods_by_person = {
        WORKER_ID: build_worker_periods(),
        RETIREE_ID: RETIREE_PERIODS,
        NEW_USER_ID: NEW_USER_PERIODS,
        UNREGISTERED_ID: UNREGISTERED_PERIODS,
    }
    session.add_all(
        ContributionPeriod(
            source_id=f"seed-{person_id}-{index}", person_id=person_id, **period._asdict()
        )
        for person_id, periods in periods_by_person.items()
        for index, period in enumerate(periods)
    )
