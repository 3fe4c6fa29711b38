from collections.abc import AsyncIterator
from contextlib import asynccontextmanager


@asynccontextmanager
async def listen_for_updates() -> AsyncIterator[None]:
    yield
