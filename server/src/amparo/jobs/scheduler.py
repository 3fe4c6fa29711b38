from typing import Any

from celery.beat import PersistentScheduler, ScheduleEntry


class ReconnectingScheduler(PersistentScheduler):
    """Publishes each tick on a new broker connection.

    Celery's scheduler keeps one. With PostgreSQL as the broker, that connection's session is never
    rolled back after a disconnect, so every later tick fails until beat is restarted.
    """

    def apply_async(
        self, entry: ScheduleEntry, producer: Any = None, advance: bool = True, **kwargs: Any
    ) -> Any:
        with self.app.connection_for_write() as connection:
            return super().apply_async(entry, connection.Producer(), advance, **kwargs)
