from datetime import timedelta
from uuid import uuid4

import pytest
from kombu import Connection
from sqlalchemy import text

from amparo.clock import get_current_time
from amparo.database import database
from amparo.idempotency.models import IdempotencyRecord
from amparo.jobs import purge
from amparo.jobs.purge import EXPIRING_MODELS, broker_messages, purge_expired_rows
from amparo.metadata import load_metadata
from amparo.sessions.models import UserSession
from amparo.settings import get_settings
from amparo.uploads.models import Upload
from tests.support.factories import save_row, sign_in_user
from tests.support.queries import count_rows
from tests.uploads.photos import upload_photos


@pytest.fixture
async def broker_queue():
    url = get_settings().build_database_url("psycopg").render_as_string(hide_password=False)
    with Connection(f"sqla+{url}") as connection, connection.SimpleQueue("test") as queue:
        yield queue
    async with database.connect() as connection:
        await connection.execute(text("DROP TABLE kombu_message, kombu_queue"))


def test_every_table_with_an_expiry_is_purged():
    tables = load_metadata().tables.values()

    expiring_names = {table.name for table in tables if "expires_at" in table.c}

    assert expiring_names == {model.__tablename__ for model in (*EXPIRING_MODELS, Upload)}


async def test_purge_deletes_several_batches_and_keeps_live_sessions(
    user, time_machine, monkeypatch
):
    monkeypatch.setattr(purge, "BATCH_SIZE", 2)
    for _ in range(5):
        await sign_in_user(user)
    time_machine.move_to(get_current_time() + timedelta(days=1))
    await sign_in_user(user)

    await purge_expired_rows()

    assert await count_rows(UserSession) == 1


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
async def test_idempotency_key_is_kept_for_90_days(user, age_days, expected_count):
    created_at = get_current_time() - timedelta(days=age_days)
    await save_row(
        IdempotencyRecord(user_id=user.id, path="/requests", key=uuid4(), created_at=created_at)
    )

    await purge_expired_rows()

    assert await count_rows(IdempotencyRecord) == expected_count


async def test_purge_deletes_unused_uploads(client, time_machine):
    await upload_photos(client)
    time_machine.move_to(get_current_time() + timedelta(days=2))

    await purge_expired_rows()

    assert await count_rows(Upload) == 0


async def test_purge_deletes_only_consumed_broker_messages(broker_queue):
    broker_queue.put("consumed")
    broker_queue.put("pending")
    broker_queue.get_nowait().ack()

    await purge_expired_rows()

    assert await count_rows(broker_messages) == 1
    assert broker_queue.get_nowait().payload == "pending"
