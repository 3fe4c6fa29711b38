from datetime import date, datetime, time, timedelta

from amparo.clock import BRASILIA, get_brasilia_date

TODAY = get_brasilia_date()


def add_years(day: date, year_count: int) -> date:
    """Return the same day `year_count` years later. 29 February may become 1 March."""
    return date(day.year + year_count, day.month, 1) + timedelta(days=day.day - 1)


def build_date(*, years_ago: int, month: int, day: int) -> date:
    return date(TODAY.year - years_ago, month, day)


def build_instant(*, days_ago: int, clock_time: str) -> datetime:
    """Return `clock_time` (HH:MM in Brasília) on the day `days_ago` days before today."""
    day = TODAY - timedelta(days=days_ago)
    return datetime.combine(day, time.fromisoformat(clock_time), BRASILIA)
