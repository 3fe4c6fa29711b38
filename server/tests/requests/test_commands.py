import asyncio
import json
import subprocess
import sys
from pathlib import Path

from tests.requests.calls import fetch_detail
from tests.support.factories import create_request, create_service_type

EXECUTABLE = Path(sys.executable).with_name("amparo")


async def run_command(*arguments):
    command = [EXECUTABLE, "requests", *arguments]
    return await asyncio.to_thread(subprocess.run, command, capture_output=True, text=True)


async def test_list_prints_the_matching_requests(user):
    await create_request(user, status="denied")
    await create_request(user, await create_service_type(code="appeal"), protocol="202700014821")

    result = await run_command("list", "--status", "submitted")

    protocol, _, *other_columns = result.stdout.strip().split("\t")
    assert protocol == "202700014821"
    assert other_columns == ["submitted", "appeal", "Maria d'Ávila Conceição", "app"]


async def test_show_takes_a_protocol_as_the_app_prints_it(user):
    await create_request(user, protocol="202700014821")

    result = await run_command("show", "2027 0001 4821")

    assert json.loads(result.stdout)["serviceName"] == "Pensão por morte"


async def test_move_sets_a_requirement(client, user):
    request = await create_request(user, status="in_analysis")

    await run_command(
        "move", request.protocol, "pending_requirement", "--message=RG", "--due-date=2099-01-31"
    )

    requirement = (await fetch_detail(client, request.id))["requirement"]
    assert requirement == {"message": "RG", "dueDate": "2099-01-31"}


async def test_denial_without_a_message_is_a_usage_error(user):
    request = await create_request(user, status="in_analysis")

    result = await run_command("move", request.protocol, "denied")

    assert result.returncode == 2
    assert "message is required" in result.stderr


async def test_message_joins_the_timeline(client, user):
    request = await create_request(user)

    await run_command("message", request.protocol, "Recebemos seu pedido")

    [event] = (await fetch_detail(client, request.id))["events"]
    assert event["message"] == "Recebemos seu pedido"


async def test_unknown_protocol_exits_with_an_explanation():
    result = await run_command("show", "202700000000")

    assert result.returncode == 1
    assert "No request has protocol '202700000000'" in result.stderr
