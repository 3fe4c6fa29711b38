"""The two OpenAPI documents, built from the current routes."""

from dataclasses import dataclass

import schemathesis

from amparo.http.openapi import build_openapi_document
from amparo.routes import APP_ROUTERS, operator_router


@dataclass(frozen=True)
class Route:
    document: dict
    schema: schemathesis.BaseSchema
    method: str
    path: str

    @property
    def definition(self):
        return self.document["paths"][self.path][self.method]

    @property
    def operation(self):
        return self.schema[self.path][self.method]


def load_routes(routers):
    """Return the routes by operation id."""
    document = build_openapi_document(title="Amparo", routers=routers)
    schema = schemathesis.openapi.from_dict(document)
    return {
        definition["operationId"]: Route(document, schema, method, path)
        for path, definitions in document["paths"].items()
        for method, definition in definitions.items()
    }


APP_ROUTES = load_routes(APP_ROUTERS)
OPERATOR_ROUTES = load_routes([operator_router])
ROUTES = APP_ROUTES | OPERATOR_ROUTES
