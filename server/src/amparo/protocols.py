"""Protocol numbers, which requests and ombudsman messages share."""

from sqlalchemy import Sequence
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_brasilia_date
from amparo.database import Base

protocol_sequence = Sequence(
    "protocol_sequence", minvalue=1, maxvalue=99_999_999, cycle=True, metadata=Base.metadata
)


async def generate_protocol(session: AsyncSession) -> str:
    """Return 12 digits: the year in Brasília and an 8-digit serial number."""
    serial_number = await session.scalar(protocol_sequence)
    return f"{get_brasilia_date().year}{serial_number:08d}"
