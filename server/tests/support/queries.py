from sqlalchemy import func, select

from amparo.database import database
from amparo.notifications.models import Notification


async def count_rows(table):
    async with database.connect() as connection:
        return await connection.scalar(select(func.count()).select_from(table))


async def list_notification_kinds():
    async with database.connect() as connection:
        return list(await connection.scalars(select(Notification.kind)))
