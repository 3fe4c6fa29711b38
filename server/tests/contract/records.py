"""One user's rows, each created when a sample first names it."""

import re
from datetime import date, timedelta
from uuid import UUID

from amparo.appointments.models import Appointment
from amparo.clock import get_brasilia_date, get_current_time
from amparo.database import database
from amparo.persons.models import InsuredPerson
from amparo.profile.models import BankAccount
from amparo.requests.models import RequestStatus
from tests.appointments.helpers import create_assessment_request, post_booking
from tests.benefits.factories import create_benefit
from tests.identity import helpers as identity
from tests.notifications.helpers import commit_notification, create_slot
from tests.ombudsman.calls import post_message
from tests.requests.calls import PHOTO_FIELD, post_move, post_request
from tests.statements.rows import build_credit, store_rows
from tests.support import factories
from tests.support.factories import PASSWORD, build_idempotency_headers
from tests.uploads.photos import upload_photos

NEW_EMAIL = "new@example.com"
RULE_STEP = {
    "code": "general",
    "name": "Regra geral",
    "sex": "female",
    "effectiveFrom": "2019-11-13",
    "minAge": 62,
    "minContributionYears": 15,
}
MUNICIPALITIES = {
    "municipalities": [{"ibgeCode": "3106200", "name": "Contagem", "lat": -19.9, "lng": -44.1}]
}


def read_json(response):
    return response.raise_for_status().json()


class Records:
    """Resolves a reference: "$slot.id" is the `id` of what `create_slot` returns."""

    def __init__(self, *, user, client, operator_client, mailbox):
        self.user = user
        self.client = client
        self.operator_client = operator_client
        self.mailbox = mailbox
        self.values = {"user": user}

    async def get_value(self, name):
        if name not in self.values:
            self.values[name] = await getattr(self, f"create_{name}")()
        return self.values[name]

    async def resolve_reference(self, reference):
        name, _, attribute = reference.removeprefix("$").partition(".")
        value = await self.get_value(name)
        if attribute:
            value = value[attribute] if isinstance(value, dict) else getattr(value, attribute)
        return str(value) if isinstance(value, UUID | date) else value

    async def read_mailed_code(self):
        message = (await self.mailbox.collect_messages())[-1]
        return re.search(r"\b\d{6}\b", message.get_content()).group()

    async def create_person(self):
        return await factories.reload_row(InsuredPerson(id=self.user.id))

    async def create_unregistered_person(self):
        return await identity.create_worker()

    async def create_answers(self):
        person = await self.get_value("unregistered_person")
        question_set = await identity.open_question_set(self.client, person)
        return await identity.build_answers(question_set, correct_count=4)

    async def create_registration_code(self):
        return await identity.issue_code(self.operator_client, self.user)

    async def create_registration_token(self):
        person = await self.get_value("unregistered_person")
        return await identity.pass_questions(self.client, person)

    async def create_reset_code(self):
        await self.client.post("/password-reset", json={"identifier": self.user.email})
        return await self.read_mailed_code()

    async def create_email_code(self):
        body = {"email": NEW_EMAIL, "password": PASSWORD}
        await self.client.post("/profile/email-change", json=body)
        return await self.read_mailed_code()

    async def create_credential(self):
        body = {"password": PASSWORD}
        return read_json(await self.client.put("/devices/current/credential", json=body))

    async def create_device(self):
        return read_json(await self.client.get("/devices"))[0]

    async def create_bank_account(self):
        values = {"bank_code": "104", "branch": "0087", "account": "553021-4"}
        account = BankAccount(person_id=self.user.id, account_kind="checking", **values)
        return await factories.save_row(account)

    async def create_service_type(self):
        """A service whose submission takes every kind of id."""
        return await factories.create_service_type(
            form_fields=[PHOTO_FIELD, {"type": "text", "key": "reason", "label": "Motivo"}],
            requires_appealed_request=True,
            requires_period_review=True,
            requires_password=True,
        )

    async def create_upload(self):
        return {"id": (await upload_photos(self.client))[0]}

    async def create_request(self):
        return await create_assessment_request(self.user)

    async def create_denied_request(self):
        return await factories.create_request(self.user, status=RequestStatus.DENIED)

    async def create_requirement(self):
        """A request with one photo and a pending requirement."""
        service_type = await factories.create_service_type(form_fields=[PHOTO_FIELD])
        [upload_id] = await upload_photos(self.client)
        photos = {"certificate": [upload_id]}
        request_id = read_json(await post_request(self.client, service_type, photos=photos))["id"]
        await post_move(self.operator_client, request_id, "in_analysis")
        await post_move(self.operator_client, request_id, "pending_requirement", message="Envie")
        return {"id": request_id, "upload_id": upload_id}

    async def create_period(self):
        return await factories.create_period(self.user)

    async def create_rule_step(self):
        path = "/operator/retirement-rules/steps"
        return read_json(await self.operator_client.put(path, json=RULE_STEP))

    async def create_benefit(self):
        benefit = await create_benefit(self.user)
        await store_rows(benefit, build_credit("2024-05"))
        return benefit

    async def create_declaration(self):
        benefit = await self.get_value("benefit")
        body = {"benefitId": str(benefit.id), "periodFrom": "2024-01-01", "periodTo": "2024-06-30"}
        headers = build_idempotency_headers()
        return read_json(await self.client.post("/declarations", json=body, headers=headers))

    async def create_municipality(self):
        read_json(await self.operator_client.put("/operator/municipalities", json=MUNICIPALITIES))
        return MUNICIPALITIES["municipalities"][0]

    async def create_slot(self):
        starts_at = get_current_time() + timedelta(days=10)
        return await create_slot(starts_at, local_date=get_brasilia_date(starts_at))

    async def create_appointment(self):
        request, slot = await create_assessment_request(self.user), await self.create_slot()
        return read_json(await post_booking(self.client, request, {"id": str(slot.id)}))

    async def create_past_appointment(self):
        appointment_id = UUID((await self.create_appointment())["id"])
        async with database.begin() as session:
            appointment = await session.get_one(Appointment, appointment_id)
            appointment.starts_at = get_current_time() - timedelta(hours=1)
        return appointment

    async def create_message(self):
        return read_json(await post_message(self.client))

    async def create_notification(self):
        await commit_notification(self.user)
        return read_json(await self.client.get("/notifications"))["items"][0]
