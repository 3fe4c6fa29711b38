"""The server's only source of time. SQL never calls now(), so tests can move the clock."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

BRASILIA = ZoneInfo("America/Sao_Paulo")
DEFAULT_DEADLINE = timedelta(days=30)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_brasilia_date(instant: datetime | None = None) -> date:
    """Return the calendar date of `instant` (default: now) in Brasília."""
    return (instant or get_current_time()).astimezone(BRASILIA).date()


def compute_due_date(start: datetime) -> date:
    """Return the last day of a default deadline, not counting the day of `start`."""
    return get_brasilia_date(start) + DEFAULT_DEADLINE
