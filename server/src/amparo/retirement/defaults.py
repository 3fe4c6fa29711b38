from sqlalchemy.ext.asyncio import AsyncSession


async def load_default_rules(session: AsyncSession) -> None:
    """Load nothing: there are no default rules yet."""
