"""One entry for each route of the app's OpenAPI document, by operation id."""

from tests.contract.records import NEW_EMAIL
from tests.contract.samples import Sample
from tests.ombudsman.calls import COMPLAINT
from tests.support.factories import PASSWORD

NEW_PASSWORD = "margarida7"
ADDRESS = {
    "cep": "01310100",
    "street": "Rua dos Jasmins",
    "number": "48",
    "district": "Floresta",
    "city": "São Paulo",
    "state": "SP",
}

PUBLIC_SAMPLES = {
    "checkIdentity": Sample(
        body={
            "cpf": "$unregistered_person.cpf",
            "fullName": "$unregistered_person.full_name",
            "birthDate": "$unregistered_person.birth_date",
            "motherName": "$unregistered_person.mother_name",
            "birthState": "MG",
        }
    ),
    "submitIdentityAnswers": Sample(
        body={"questionSetId": "$answers.questionSetId", "optionIndexes": "$answers.optionIndexes"}
    ),
    "redeemRegistrationCode": Sample(body={"cpf": "$person.cpf", "code": "$registration_code"}),
    "createAccount": Sample(
        body={
            "registrationToken": "$registration_token",
            "email": NEW_EMAIL,
            "password": NEW_PASSWORD,
            "acceptsTerms": True,
            "deviceName": "Phone",
        }
    ),
    "createSession": Sample(
        body={"identifier": "$user.email", "password": PASSWORD, "deviceName": "Phone"}
    ),
    "createDeviceSession": Sample(body={"secret": "$credential.secret"}),
    "requestPasswordReset": Sample(body={"identifier": "$person.cpf"}),
    "confirmPasswordReset": Sample(
        body={"identifier": "$user.email", "code": "$reset_code", "newPassword": NEW_PASSWORD}
    ),
    # Only documents the WebSocket, whose authentication tests/notifications covers.
    "requireLiveUpgrade": Sample(),
}

AUTHENTICATED_SAMPLES = {
    "listRequests": Sample(query={"status": "submitted"}, returns="$request.id"),
    "listOpenRequests": Sample(returns="$request.id"),
    "getRequest": Sample(path={"request_id": "$requirement.id"}),
    "createRequest": Sample(
        body={
            "serviceTypeId": "$service_type.id",
            "answers": {"reason": "Discordo"},
            "photos": {"certificate": ["$upload.id"]},
            "appealedRequestId": "$denied_request.id",
            "periodReview": {
                "periods": [{"periodId": "$period.id", "confirmed": False, "reason": "Saí antes"}],
                "missingPeriods": [{"employerName": "Padaria Sol", "startDate": "1990-01-01"}],
            },
            "password": PASSWORD,
        }
    ),
    "cancelRequest": Sample(path={"request_id": "$request.id"}),
    "addAttachments": Sample(
        path={"request_id": "$requirement.id"},
        body={
            "uploadIds": ["$upload.id"],
            "replacedUploadIds": ["$requirement.upload_id"],
            "note": "Segue",
        },
    ),
    "deleteCurrentSession": Sample(),
    "recordSessionActivity": Sample(),
    "getProfile": Sample(returns="$person.cpf"),
    "updateProfile": Sample(body={"phone": "31987654321", "address": ADDRESS}),
    "requestEmailChange": Sample(body={"email": NEW_EMAIL, "password": PASSWORD}),
    "confirmEmailChange": Sample(body={"email": NEW_EMAIL, "code": "$email_code"}),
    "changePassword": Sample(body={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}),
    "exportAccount": Sample(body={"password": PASSWORD}, returns="$requirement.id"),
    "closeAccount": Sample(body={"password": PASSWORD}),
    "listDevices": Sample(returns="$device.id"),
    "issueDeviceCredential": Sample(body={"password": PASSWORD}),
    "revokeDeviceCredential": Sample(),
    "linkDeviceCredential": Sample(body={"secret": "$credential.secret"}),
    "signOutDevice": Sample(path={"device_id": "$device.id"}),
    "listServiceTypes": Sample(returns="$service_type.id"),
    "createUpload": Sample(has_photo=True),
    "getUpload": Sample(path={"upload_id": "$upload.id"}),
    "listContributionPeriods": Sample(returns="$period.id"),
    "listRetirementRules": Sample(returns="$rule_step.id"),
    "listBenefits": Sample(returns="$benefit.id"),
    "getStatement": Sample(
        query={"type": "benefit_payment", "benefitId": "$benefit.id", "first": "2024-01"}
    ),
    "listLatestPayments": Sample(returns="$benefit.id"),
    "listDeclarations": Sample(returns="$declaration.id"),
    "createDeclaration": Sample(
        body={"benefitId": "$benefit.id", "periodFrom": "2024-01-01", "periodTo": "2024-06-30"}
    ),
    "listBranches": Sample(),
    "listMunicipalities": Sample(query={"state": "MG"}, returns="$municipality.ibgeCode"),
    "listAppointments": Sample(returns="$appointment.id"),
    "bookAppointment": Sample(body={"requestId": "$request.id", "slotId": "$slot.id"}),
    "listBranchAvailability": Sample(),
    "listFreeDates": Sample(query={"branchId": "$slot.branch_id"}, returns="$slot.local_date"),
    "listSlots": Sample(query={"branchId": "$slot.branch_id"}, returns="$slot.id"),
    "rescheduleAppointment": Sample(
        path={"appointment_id": "$appointment.id"}, body={"slotId": "$slot.id"}
    ),
    "cancelAppointment": Sample(path={"appointment_id": "$appointment.id"}),
    "listOmbudsmanMessages": Sample(returns="$message.id"),
    "createOmbudsmanMessage": Sample(body=COMPLAINT | {"requestId": "$request.id"}),
    "getOmbudsmanMessage": Sample(path={"message_id": "$message.id"}),
    "listNotifications": Sample(returns="$notification.id"),
    "countUnreadNotifications": Sample(),
    "markNotificationRead": Sample(path={"notification_id": "$notification.id"}),
    "markNotificationsReadThrough": Sample(path={"notification_id": "$notification.id"}),
}

APP_SAMPLES = PUBLIC_SAMPLES | AUTHENTICATED_SAMPLES
