"""`amparo requests`: the operator's request routes as commands that take a protocol number."""

from typing import Annotated, TypeVar

import typer
from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_brasilia_date
from amparo.operators.commands import run_operator_command
from amparo.requests.models import ContactPreference, RequestStatus
from amparo.requests.operator_queries import get_request_id, load_operator_detail, load_queue_page
from amparo.requests.operator_schemas import (
    OperatorMessage,
    OperatorRequestDetail,
    QueueEntry,
    QueueFilters,
    StatusMove,
)
from amparo.requests.operator_service import add_operator_message, apply_operator_move

Model = TypeVar("Model", bound=BaseModel)

app = typer.Typer(help="Read and answer service requests.", no_args_is_help=True)


def parse_arguments(model: type[Model], **arguments: object) -> Model:
    """Validate `arguments` with the model that the API uses for the same action."""
    try:
        return model.model_validate(arguments)
    except ValidationError as error:
        problems = (": ".join([*map(str, item["loc"]), item["msg"]]) for item in error.errors())
        raise typer.BadParameter("; ".join(problems)) from error


def format_queue_entry(entry: QueueEntry) -> str:
    contact = entry.contact_preference.value
    if entry.contact_preference is ContactPreference.PHONE and entry.phone:
        contact = f"phone {entry.phone}"
    submission_date = get_brasilia_date(entry.created_at).isoformat()
    columns = (entry.protocol, submission_date, entry.status, entry.service_code, entry.person_name)
    return "\t".join((*columns, contact))


@app.command("list")
def list_requests(
    status: RequestStatus | None = None,
    service: Annotated[str | None, typer.Option(help="A service code.")] = None,
    contact: ContactPreference | None = None,
    cursor: Annotated[str | None, typer.Option(help="Printed after a full page.")] = None,
) -> None:
    """List requests, newest first, 20 at a time."""
    filters = parse_arguments(
        QueueFilters, status=status, service_code=service, contact_preference=contact, cursor=cursor
    )
    page = run_operator_command(
        "requests list", lambda session: load_queue_page(session, filters=filters)
    )
    for entry in page.items:
        typer.echo(format_queue_entry(entry))
    if page.next_cursor:
        typer.echo(f"Next page: --cursor {page.next_cursor}", err=True)


@app.command("show")
def show_request(protocol: str) -> None:
    """Print a request as JSON, with its answers, photos and timeline."""

    async def load_detail(session: AsyncSession) -> OperatorRequestDetail:
        request_id = await get_request_id(session, protocol=protocol)
        return await load_operator_detail(session, request_id=request_id)

    detail = run_operator_command(f"requests show {protocol}", load_detail)
    typer.echo(detail.model_dump_json(by_alias=True, indent=2))


@app.command("move")
def move_request_status(
    protocol: str,
    status: RequestStatus,
    message: Annotated[
        str | None, typer.Option(help="Required for a requirement and for a denial.")
    ] = None,
    due_date: Annotated[
        str | None, typer.Option(help="A requirement's last day, as YYYY-MM-DD.")
    ] = None,
) -> None:
    """Move a request to another status."""
    move = parse_arguments(StatusMove, status=status, message=message, due_date=due_date)

    async def apply_move(session: AsyncSession) -> None:
        request_id = await get_request_id(session, protocol=protocol)
        await apply_operator_move(session, request_id=request_id, move=move)

    run_operator_command(f"requests move {protocol} {status}", apply_move)
    typer.echo(f"Request {protocol} is now {status}.")


@app.command("message")
def send_message(protocol: str, message: str) -> None:
    """Add a message to a request's timeline."""
    body = parse_arguments(OperatorMessage, message=message)

    async def add_message(session: AsyncSession) -> None:
        request_id = await get_request_id(session, protocol=protocol)
        await add_operator_message(session, request_id=request_id, message=body.message)

    run_operator_command(f"requests message {protocol}", add_message)
    typer.echo(f"Message added to request {protocol}.")
