"""One entry for each route of the operators' OpenAPI document, by operation id."""

from tests.branches.helpers import BRANCH
from tests.contract.records import MUNICIPALITIES, RULE_STEP
from tests.contract.samples import Sample
from tests.requests.calls import PHOTO_FIELD
from tests.statements.rows import build_deduction, build_loan

PERSON_PATH = {"person_id": "$user.id"}
REQUEST_PATH = {"request_id": "$request.id"}
BRANCH_PATH = {"branch_id": "$slot.branch_id"}
APPOINTMENT_PATH = {"appointment_id": "$appointment.id"}
MESSAGE_PATH = {"message_id": "$message.id"}
SLOT_DAY = {"firstDate": "$slot.local_date", "lastDate": "$slot.local_date"}
BENEFIT_KEY = {"cpf": "$person.cpf", "benefitNumber": "$benefit.number"}
CHOICE_FIELD = {
    "type": "choice",
    "key": "kinship",
    "label": "Parentesco",
    "options": [{"value": "spouse", "label": "Cônjuge"}, {"value": "child", "label": "Filho"}],
}
PERIOD = {
    "sourceId": "cnis/1",
    "cpf": "$person.cpf",
    "employerName": "Padaria Sol",
    "startDate": "2005-03-01",
    "category": "employee",
    "monthlyBase": "1450.50",
    "indicator": "PEXT",
}
BENEFIT = {
    "cpf": "$person.cpf",
    "number": "$benefit.number",
    "kind": "Pensão por morte",
    "startDate": "2020-03-01",
    "monthlyAmount": "1518.00",
    "isRetirement": False,
}

OPERATOR_SAMPLES = {
    "listAuditEntries": Sample(returns="$rule_step.id"),
    "upsertPerson": Sample(
        body={
            "cpf": "$person.cpf",
            "fullName": "Helena Prado",
            "sex": "female",
            "birthDate": "1960-05-04",
            "motherName": "Rosa Prado",
            "birthState": "BA",
        }
    ),
    "findPerson": Sample(body={"cpf": "$person.cpf"}),
    "getPerson": Sample(path=PERSON_PATH),
    "issueRegistrationCode": Sample(path=PERSON_PATH),
    "listAllServiceTypes": Sample(returns="$service_type.id"),
    "upsertServiceType": Sample(
        path={"code": "$service_type.code"},
        body={
            "name": "Pensão por morte",
            "category": "benefits",
            "description": "Para dependentes",
            "searchTerms": ["viúva"],
            "position": 1,
            "formFields": [PHOTO_FIELD, CHOICE_FIELD],
        },
    ),
    "deactivateServiceType": Sample(path={"code": "$service_type.code"}),
    "listRequestQueue": Sample(query={"protocol": "$request.protocol"}, returns="$request.id"),
    "extendRequirementDeadlines": Sample(
        body={"dueFrom": "2020-01-01", "newDueDate": "2199-01-01", "message": "Prorrogado"}
    ),
    "getQueuedRequest": Sample(path={"request_id": "$requirement.id"}),
    "getRequestPhoto": Sample(
        path={"request_id": "$requirement.id", "upload_id": "$requirement.upload_id"}
    ),
    "moveRequestStatus": Sample(path=REQUEST_PATH, body={"status": "in_analysis", "message": "Ok"}),
    "addRequestMessage": Sample(path=REQUEST_PATH, body={"message": "Em análise"}),
    "listAllRetirementRules": Sample(returns="$rule_step.id"),
    "upsertRuleStep": Sample(body=RULE_STEP),
    "deleteRuleStep": Sample(path={"step_id": "$rule_step.id"}),
    "deactivateRetirementRule": Sample(path={"code": "$rule_step.code"}),
    "activateRetirementRule": Sample(path={"code": "$rule_step.code"}),
    "listPersonPeriods": Sample(path=PERSON_PATH, returns="$period.id"),
    "upsertContributionPeriods": Sample(body={"periods": [PERIOD]}),
    "deleteContributionPeriod": Sample(path={"source_id": "$period.source_id"}),
    "upsertBenefits": Sample(body=[BENEFIT]),
    "listPersonBenefits": Sample(path=PERSON_PATH, returns="$benefit.id"),
    "replaceStatementEntries": Sample(
        body=[build_deduction("2024-05") | BENEFIT_KEY, build_loan("2024-05") | BENEFIT_KEY]
    ),
    "deleteStatementEntries": Sample(
        path={
            "benefit_id": "$benefit.id",
            "statement_type": "benefit_payment",
            "reference": "2024-05",
        }
    ),
    "getPersonStatement": Sample(
        path=PERSON_PATH, query={"type": "benefit_payment", "benefitId": "$benefit.id"}
    ),
    "listBranchRecords": Sample(returns="$slot.branch_id"),
    "upsertBranches": Sample(body={"branches": [BRANCH]}),
    "listMunicipalityRecords": Sample(query={"state": "MG"}, returns="$municipality.ibgeCode"),
    "upsertMunicipalities": Sample(body=MUNICIPALITIES),
    "listSlotRecords": Sample(path=BRANCH_PATH, query=SLOT_DAY, returns="$slot.id"),
    "publishSlots": Sample(
        path=BRANCH_PATH, body=SLOT_DAY | {"weekdays": [1, 2, 3, 4, 5, 6, 7], "times": ["08:00"]}
    ),
    "withdrawSlots": Sample(path=BRANCH_PATH, body=SLOT_DAY | {"message": "Feriado"}),
    "listAppointmentRecords": Sample(returns="$appointment.id"),
    "rescheduleAppointmentAsOperator": Sample(path=APPOINTMENT_PATH, body={"slotId": "$slot.id"}),
    "cancelAppointmentAsOperator": Sample(path=APPOINTMENT_PATH, body={"message": "Feriado"}),
    "recordAppointmentOutcome": Sample(
        path={"appointment_id": "$past_appointment.id"}, body={"status": "attended"}
    ),
    "listOmbudsmanQueue": Sample(returns="$message.id"),
    "getQueuedOmbudsmanMessage": Sample(path=MESSAGE_PATH),
    "answerOmbudsmanMessage": Sample(path=MESSAGE_PATH, body={"answer": "Resolvido"}),
    "closeOmbudsmanMessage": Sample(path=MESSAGE_PATH),
    "getBankAccount": Sample(path=PERSON_PATH, returns="$bank_account.account"),
    "setBankAccount": Sample(
        path=PERSON_PATH,
        body={
            "bankCode": "001",
            "branch": "1234-5",
            "account": "98765-X",
            "accountKind": "savings",
        },
    ),
}
