"""Every router: the app's, and the operators' under /operator."""

from fastapi import APIRouter, Depends

from amparo.accounts.router import router as accounts_router
from amparo.appointments.operator_router import router as appointments_operator_router
from amparo.appointments.router import router as appointments_router
from amparo.benefits.operator_router import router as benefits_operator_router
from amparo.benefits.router import router as benefits_router
from amparo.branches.operator_router import router as branches_operator_router
from amparo.branches.router import router as branches_router
from amparo.catalogue.operator_router import router as catalogue_operator_router
from amparo.catalogue.router import router as catalogue_router
from amparo.declarations.router import router as declarations_router
from amparo.http.health import router as health_router
from amparo.identity.operator_router import router as identity_operator_router
from amparo.identity.router import router as identity_router
from amparo.notifications.router import router as notifications_router
from amparo.ombudsman.operator_router import router as ombudsman_operator_router
from amparo.ombudsman.router import router as ombudsman_router
from amparo.operators.dependencies import authenticate_operator
from amparo.operators.operator_router import router as operators_operator_router
from amparo.password_reset.router import router as password_reset_router
from amparo.persons.operator_router import router as persons_operator_router
from amparo.profile.operator_router import router as profile_operator_router
from amparo.profile.router import router as profile_router
from amparo.requests.operator_router import router as requests_operator_router
from amparo.requests.router import router as requests_router
from amparo.retirement.operator_router import router as retirement_operator_router
from amparo.retirement.router import router as retirement_router
from amparo.security.router import router as security_router
from amparo.sessions.router import router as sessions_router
from amparo.statements.operator_router import router as statements_operator_router
from amparo.statements.router import router as statements_router
from amparo.uploads.router import router as uploads_router

# Routes are matched in order, so the most requested come first.
APP_ROUTERS = (
    requests_router,
    identity_router,
    accounts_router,
    sessions_router,
    password_reset_router,
    profile_router,
    security_router,
    catalogue_router,
    uploads_router,
    retirement_router,
    benefits_router,
    statements_router,
    declarations_router,
    branches_router,
    appointments_router,
    ombudsman_router,
    notifications_router,
    health_router,
)

operator_router = APIRouter(
    prefix="/operator", dependencies=[Depends(authenticate_operator, scope="function")]
)
operator_router.include_router(operators_operator_router)
operator_router.include_router(persons_operator_router)
operator_router.include_router(identity_operator_router)
operator_router.include_router(catalogue_operator_router)
operator_router.include_router(requests_operator_router)
operator_router.include_router(retirement_operator_router)
operator_router.include_router(benefits_operator_router)
operator_router.include_router(statements_operator_router)
operator_router.include_router(branches_operator_router)
operator_router.include_router(appointments_operator_router)
operator_router.include_router(ombudsman_operator_router)
operator_router.include_router(profile_operator_router)
