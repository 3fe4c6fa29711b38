import asyncio
import inspect

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


async def wait_until(condition):
    """Poll `condition`, a plain or async function, and return its first truthy result."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            result = condition()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
