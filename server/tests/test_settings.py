import pytest
from sqlalchemy import NullPool, text
from sqlalchemy.ext.asyncio import create_async_engine

from amparo.settings import Settings, get_settings
from tests.support.commands import invoke_command
from tests.support.databases import build_url, create_temporary_database


@pytest.fixture
def set_variable(monkeypatch):
    def set_and_reload(name, value):
        monkeypatch.setenv(name, value)
        get_settings.cache_clear()

    yield set_and_reload
    get_settings.cache_clear()


@pytest.mark.parametrize("driver", ["asyncpg", "psycopg"])
async def test_libpq_options_reach_both_drivers(driver):
    url = get_settings().build_database_url("psycopg")
    url = url.update_query_dict({"sslmode": "prefer", "application_name": "agency"})
    settings = Settings(database_url=url.render_as_string(hide_password=False))
    engine = create_async_engine(settings.build_database_url(driver), poolclass=NullPool)

    async with engine.connect() as connection:
        application_name = await connection.scalar(text("SHOW application_name"))

    assert application_name == "agency"


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("SIGNING_KEY", "", "SIGNING_KEY is not set"),
        (
            "DATABASE_URL",
            "amparo:secret@localhost",
            "DATABASE_URL: expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE",
        ),
        (
            "DATABASE_URL",
            "postgresql://localhost/amparo?ssl_mode=require",
            "DATABASE_URL: unsupported options ['ssl_mode']",
        ),
    ],
)
async def test_command_names_a_wrong_setting_in_one_line(set_variable, name, value, expected):
    set_variable(name, value)

    result = await invoke_command("keys", "list")

    assert (result.exit_code, result.stderr) == (1, f"Error: {expected}\n")


@pytest.mark.parametrize("command", ["migrate", "load-defaults"])
async def test_command_names_a_missing_database_in_one_line(set_variable, command):
    set_variable("DATABASE_URL", build_url("amparo_test_missing"))

    result = await invoke_command(command)

    (line,) = result.stderr.splitlines()
    assert line.endswith('database "amparo_test_missing" does not exist')


async def test_command_on_an_empty_database_suggests_migrating(set_variable):
    with create_temporary_database() as database_url:
        set_variable("DATABASE_URL", database_url)

        result = await invoke_command("keys", "list")

    assert result.stderr.endswith("Run: amparo migrate\n")
