"""Builds the two OpenAPI documents: the app's routes and the operators'."""

from collections.abc import Iterator, Sequence
from typing import Any

from fastapi import APIRouter, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from amparo.errors import ApiError, Problem
from amparo.http.problems import PROBLEM_MEDIA_TYPE

# Declaring "default" also stops FastAPI from documenting its own 422 body.
PROBLEM_RESPONSES: dict[int | str, dict[str, Any]] = {
    "default": {"model": Problem, "description": "Problem details (RFC 9457)"}
}
PROBLEM_CONTENT = {PROBLEM_MEDIA_TYPE: {"schema": {"$ref": "#/components/schemas/Problem"}}}


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def iterate_error_codes(base: type[ApiError] = ApiError) -> Iterator[str]:
    for error_class in base.__subclasses__():
        yield error_class.code
        yield from iterate_error_codes(error_class)


def build_openapi_document(*, title: str, routers: Sequence[APIRouter]) -> dict[str, Any]:
    app = FastAPI(
        title=title, responses=PROBLEM_RESPONSES, generate_unique_id_function=get_operation_id
    )
    for router in routers:
        app.include_router(router)
    document = app.openapi()

    problem_schema = document["components"]["schemas"]["Problem"]
    problem_schema["properties"]["code"]["enum"] = sorted(set(iterate_error_codes()))
    for operations in document["paths"].values():
        for operation in operations.values():
            for status, response in operation["responses"].items():
                if status == "default" or status.startswith("4"):
                    response["content"] = PROBLEM_CONTENT
    return document
