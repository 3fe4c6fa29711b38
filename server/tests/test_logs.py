import asyncio
import json
import os
import subprocess
import sys

import pytest

FAILING_TASK_SCRIPT = """
from amparo.worker import app

@app.task(name="failing")
def fail_task():
    raise ValueError("CPF " + "01234567890")

app.log.setup()
fail_task.apply(task_id="first")
"""

REQUEST_SCRIPT = """
import httpx, sys
from amparo.database import run_with_database
from amparo.main import create_app

client = httpx.AsyncClient(transport=httpx.ASGITransport(create_app()), base_url="http://test")
response = run_with_database(lambda: client.get(sys.argv[1]))
print(response.headers["X-Request-Id"], end="")
"""


async def run_script(script, *arguments):
    """Logging is configured once a process, so each test needs its own."""
    return await asyncio.to_thread(
        subprocess.run,
        [sys.executable, "-c", script, *arguments],
        env=os.environ | {"LOG_LEVEL": "INFO"},
        capture_output=True,
        text=True,
        check=True,
    )


@pytest.mark.parametrize("prefix", ["", "/operator"])
async def test_request_is_logged_by_its_id_and_route_template(prefix):
    result = await run_script(REQUEST_SCRIPT, f"{prefix}/requests/01234567890?name=Maria")

    entry = json.loads(result.stderr)
    del entry["timestamp"], entry["duration_ms"]
    assert entry == {
        "event": "request",
        "level": "info",
        "request_id": result.stdout,
        "method": "GET",
        "route": prefix + "/requests/{request_id}",
        "status": 401,
    }


async def test_failed_task_is_logged_without_its_message():
    result = await run_script(FAILING_TASK_SCRIPT)

    entry = json.loads(result.stderr)
    assert (entry["task_id"], entry["error_type"]) == ("first", "ValueError")
    assert "01234567890" not in result.stderr
