from sqlalchemy.ext.asyncio import AsyncSession


async def load_default_services(session: AsyncSession) -> None:
    raise NotImplementedError
