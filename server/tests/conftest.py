import os
import secrets

import httpx
import pytest
from alembic import command
from sqlalchemy import text

from amparo.database import database
from amparo.main import create_app
from amparo.metadata import build_alembic_config, load_metadata
from amparo.operators.service import create_operator_key
from amparo.settings import get_settings
from tests.support.databases import create_temporary_database
from tests.support.factories import create_user, sign_in_user
from tests.support.mail import Mailbox, run_smtp_server


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as controller:
        yield controller


@pytest.fixture(scope="session")
def server_environment(tmp_path_factory, smtp_server):
    """Points the settings at a new, migrated database. A subprocess inherits them."""
    with create_temporary_database() as database_url:
        os.environ.update(
            DATABASE_URL=database_url,
            SIGNING_KEY=secrets.token_hex(32),
            PHOTO_DIRECTORY=str(tmp_path_factory.mktemp("photos")),
            BCRYPT_ROUNDS="4",
            LOG_LEVEL="ERROR",
            SMTP_HOST=smtp_server.hostname,
            SMTP_PORT=str(smtp_server.port),
            SMTP_SECURITY="none",
        )
        get_settings.cache_clear()
        command.upgrade(build_alembic_config(), "head")
        yield


@pytest.fixture(scope="session")
async def app(server_environment):
    app = create_app()
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture(autouse=True)
async def delete_all_rows(app):
    async with database.connect() as connection:
        for table in reversed(load_metadata().sorted_tables):
            await connection.execute(text(f"DELETE FROM {table.name}"))


@pytest.fixture
def create_client(app):
    def create(token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        transport = httpx.ASGITransport(app)
        return httpx.AsyncClient(transport=transport, base_url="http://testserver", headers=headers)

    return create


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
async def user():
    return await create_user()


@pytest.fixture
async def client(create_client, user):
    """Signed in as `user`."""
    return create_client(await sign_in_user(user))


@pytest.fixture
async def other_client(create_client):
    """Signed in as someone other than `user`."""
    return create_client(await sign_in_user(await create_user()))


@pytest.fixture
async def operator_client(create_client):
    async with database.begin() as session:
        return create_client(await create_operator_key(session, name="test-operator"))


@pytest.fixture
def mailbox(smtp_server) -> Mailbox:
    smtp_server.handler.messages.clear()
    return smtp_server.handler
