from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.jobs.service import JobHandler
from amparo.mail.service import send_mail
from amparo.persons.models import InsuredPerson


async def send_account_notice(
    session: AsyncSession, *, person_id: str, recipient: str, template_name: str
) -> None:
    """The job holds `recipient`, so that a later change of address cannot divert the notice."""
    person = await session.get_one(InsuredPerson, UUID(person_id))
    await send_mail(recipient=recipient, template_name=template_name, name=person.display_name)


JOB_HANDLERS: dict[str, JobHandler] = {"send_account_notice": send_account_notice}
