"""A sample is one valid call of a route. A string that starts with `$` refers to `Records`."""

import json
from dataclasses import dataclass, field
from urllib.parse import quote

from tests.support.factories import build_idempotency_headers
from tests.uploads.photos import encode_image


@dataclass(frozen=True, kw_only=True)
class Sample:
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: object = None
    has_photo: bool = False
    returns: str | None = None  # A value of a stored row, which the response must contain.

    @property
    def arguments(self):
        return {"path": self.path, "query": self.query, "body": self.body}


def iterate_leaves(value, location=()):
    """Yield each scalar of nested JSON with its location, a tuple of keys and indexes."""
    if isinstance(value, dict | list):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            yield from iterate_leaves(child, (*location, key))
    elif value is not None:
        yield location, value


def replace_leaf(value, location, replacement):
    """Return a copy of `value` with `replacement` at `location`."""
    if not location:
        return replacement
    result = value.copy()
    result[location[0]] = replace_leaf(value[location[0]], location[1:], replacement)
    return result


def find_references(arguments):
    """Return the references in `arguments`, by location."""
    return {
        location: value
        for location, value in iterate_leaves(arguments)
        if isinstance(value, str) and value.startswith("$")
    }


async def resolve_arguments(sample, records):
    arguments = sample.arguments
    for location, reference in find_references(arguments).items():
        arguments = replace_leaf(arguments, location, await records.resolve_reference(reference))
    return arguments


async def send_call(client, route, sample, arguments):
    path_values = {name: quote(value, safe="") for name, value in arguments["path"].items()}
    options = {"params": arguments["query"], "headers": build_idempotency_headers()}
    if sample.has_photo:
        options["files"] = {"file": ("photo.jpg", encode_image())}
    elif arguments["body"] is not None:
        # httpx's own encoder refuses NaN and lone surrogates.
        options["content"] = json.dumps(arguments["body"])
        options["headers"]["Content-Type"] = "application/json"
    request = client.build_request(route.method, route.path.format_map(path_values), **options)
    await request.aread()  # Schemathesis reads the request's content when it checks the response.
    return await client.send(request)
