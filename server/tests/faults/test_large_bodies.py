import asyncio
from contextlib import suppress
from uuid import uuid4

import psutil
import pytest

from tests.faults.waiting import WAIT_TIMEOUT_SECONDS
from tests.requests.calls import get_problem

MEGABYTE = 1024 * 1024
BODY_MEGABYTES = 200
MAX_MEMORY_GROWTH_BYTES = 30 * MEGABYTE
FILE_PART_HEAD = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
BODY_FORMATS = {
    "/sessions": ("application/json", b'{"password": "'),
    "/uploads": ("multipart/form-data; boundary=x", FILE_PART_HEAD),
}


def encode_request(client, path, *, is_chunked):
    """Yield the parts of an HTTP request with a 200 MB body."""
    content_type, body_start = BODY_FORMATS[path]
    body_length = len(body_start) + BODY_MEGABYTES * MEGABYTE
    lines = [
        f"POST {path} HTTP/1.1",
        "Host: localhost",
        f"Authorization: {client.headers['Authorization']}",
        f"Idempotency-Key: {uuid4()}",
        f"Content-Type: {content_type}",
        "Transfer-Encoding: chunked" if is_chunked else f"Content-Length: {body_length}",
    ]
    yield "\r\n".join([*lines, "", ""]).encode()
    for chunk in [body_start, *[b"a" * MEGABYTE] * BODY_MEGABYTES]:
        yield b"%x\r\n%b\r\n" % (len(chunk), chunk) if is_chunked else chunk


@pytest.mark.parametrize("is_chunked", [False, True], ids=["content_length", "chunked"])
@pytest.mark.parametrize("path", BODY_FORMATS)
async def test_200_mb_body_is_refused_with_flat_memory(api_process, api_client, path, is_chunked):
    process = psutil.Process(api_process.process.pid)
    memory_samples = [process.memory_info().rss]
    reader, writer = await asyncio.open_connection("127.0.0.1", api_client.base_url.port)
    status_line = asyncio.create_task(reader.readline())

    # Unlike httpx, this keeps sending after the response, until the server closes the connection.
    with suppress(ConnectionError):
        for part in encode_request(api_client, path, is_chunked=is_chunked):
            writer.write(part)
            await writer.drain()
            memory_samples.append(process.memory_info().rss)

    assert (await asyncio.wait_for(status_line, WAIT_TIMEOUT_SECONDS)).split()[1] == b"413"
    assert max(memory_samples) - memory_samples[0] < MAX_MEMORY_GROWTH_BYTES
    writer.close()


@pytest.mark.parametrize(
    "content",
    [b"[" * 500_000 + b"]" * 500_000, b'{"a":' * 150_000 + b"1" + b"}" * 150_000],
    ids=["arrays", "objects"],
)
async def test_deeply_nested_json_is_refused_with_flat_memory(api_process, api_client, content):
    process = psutil.Process(api_process.process.pid)
    initial_memory = process.memory_info().rss

    response = await api_client.post(
        "/sessions", content=content, headers={"Content-Type": "application/json"}
    )

    assert get_problem(response) == (400, "malformed_request")
    assert process.memory_info().rss - initial_memory < MAX_MEMORY_GROWTH_BYTES


async def test_problem_lists_at_most_100_field_errors(anonymous_client):
    body = {f"field{index}": 0 for index in range(1000)}

    response = await anonymous_client.post("/sessions", json=body)

    assert len(response.json()["fieldErrors"]) == 100
