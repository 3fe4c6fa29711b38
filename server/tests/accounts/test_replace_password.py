from amparo.accounts.passwords import hash_password
from amparo.accounts.service import replace_password
from amparo.database import database
from amparo.sessions.service import decode_session_id
from tests.sessions.helpers import create_device_credential, is_signed_in
from tests.support.factories import create_person, create_user, reload_row, sign_in_user


async def set_new_password(user, except_session_id=None):
    password_hash = await hash_password("margarida7")
    async with database.begin() as session:
        await replace_password(
            session,
            user_id=user.id,
            password_hash=password_hash,
            except_session_id=except_session_id,
        )


async def test_only_the_excepted_session_remains(client, create_client, user):
    token = await sign_in_user(user)

    await set_new_password(user, decode_session_id(token))

    assert (await is_signed_in(create_client(token)), await is_signed_in(client)) == (True, False)


async def test_other_users_stay_signed_in(other_client, user):
    await set_new_password(user)

    assert await is_signed_in(other_client)


async def test_only_the_users_device_credentials_are_deleted(user):
    credential = await create_device_credential(user)
    other_credential = await create_device_credential(await create_user())

    await set_new_password(user)

    assert await reload_row(credential) is None
    assert await reload_row(other_credential) is not None


async def test_name_with_a_line_break_and_html_stays_text(mailbox):
    person = await create_person(social_name="<b>Ana</b>\nBcc: other@example.com")

    await set_new_password(await create_user(person))

    [message] = await mailbox.collect_messages()
    assert (message.get_content_type(), message["Bcc"]) == ("text/plain", None)
    assert message.get_content().startswith("Olá, <b>Ana</b>")
