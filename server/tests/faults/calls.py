import httpx

from tests.faults.waiting import wait_until


async def retry_call(send_call):
    """Repeat `send_call` after a lost connection or a 503, and return the first other response."""

    async def attempt_call():
        try:
            response = await send_call()
        except httpx.TransportError:
            return None
        return None if response.status_code == 503 else response

    return await wait_until(attempt_call)
