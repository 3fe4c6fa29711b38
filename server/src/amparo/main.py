"""The API process: `uvicorn --factory amparo.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from amparo.database import database
from amparo.http.middleware import BodyLimitMiddleware, RequestLogMiddleware
from amparo.http.problems import add_problem_handlers
from amparo.logs import configure_logging
from amparo.notifications.listener import listen_for_updates
from amparo.routes import APP_ROUTERS, operator_router
from amparo.settings import get_settings

# With the pool's timeout and 2 s to close a dead connection, a 503 precedes the app's 15 s timeout.
STATEMENT_TIMEOUT_SECONDS = 5


@asynccontextmanager
async def manage_resources(_: FastAPI) -> AsyncIterator[None]:
    async with (
        database.open(statement_timeout_seconds=STATEMENT_TIMEOUT_SECONDS),
        listen_for_updates(),
    ):
        gc.freeze()  # Otherwise each full collection pauses to visit every object of the imports.
        yield


def create_app() -> FastAPI:
    settings = get_settings()
    configure_logging()

    app = FastAPI(lifespan=manage_resources, openapi_url=None)
    for router in (*APP_ROUTERS, operator_router):
        app.include_router(router)
    add_problem_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Date", "ETag", "X-Request-Id"],
        )
    return app
