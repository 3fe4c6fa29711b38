"""The public page where a bank checks a declaration's code."""

from datetime import timedelta
from decimal import Decimal
from textwrap import wrap

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from amparo.clock import get_brasilia_date
from amparo.database import database
from amparo.declarations.codes import CODE_LENGTH, VERIFICATION_PATH, parse_verification_code
from amparo.declarations.service import find_declaration_by_code
from amparo.errors import ThrottledError
from amparo.settings import get_settings
from amparo.throttling.service import ClientAddress, Throttle

VERIFICATION_THROTTLE = Throttle("declaration_verification", 60, timedelta(minutes=10))
MAX_TYPED_CODE_LENGTH = 60
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


def format_money(amount: Decimal) -> str:
    return "R$\u00a0" + f"{amount:,.2f}".translate(str.maketrans(",.", ".,"))


templates = Environment(
    loader=PackageLoader("amparo.declarations"), autoescape=True, undefined=StrictUndefined
)
templates.filters.update(
    benefit_number=lambda number: f"{number[:3]}.{number[3:6]}.{number[6:9]}-{number[9:]}",
    brasilia_date=get_brasilia_date,
    date=lambda day: f"{day:%d/%m/%Y}",
    masked_cpf=lambda cpf: f"•••.{cpf[3:6]}.{cpf[6:9]}-••",
    money=format_money,
    verification_code=lambda code: " ".join(wrap(code, 4)),
)

router = APIRouter()


def render_page(outcome: str, *, status_code: int, **values: object) -> HTMLResponse:
    html = templates.get_template("verification.html").render(
        outcome=outcome,
        code_length=CODE_LENGTH,
        help_line_number=get_settings().help_line_number,
        **values,
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)


@router.get(VERIFICATION_PATH, include_in_schema=False)
async def verify_declaration(address: ClientAddress, code: str = "") -> HTMLResponse:
    typed_code = code.strip()[:MAX_TYPED_CODE_LENGTH]
    if not typed_code:
        return render_page("form", status_code=200, typed_code="")
    parsed_code = parse_verification_code(typed_code)
    if parsed_code is None:
        return render_page("malformed", status_code=422, typed_code=typed_code)
    try:
        await VERIFICATION_THROTTLE.count_attempt(address)
    except ThrottledError:
        return render_page("throttled", status_code=429, typed_code=typed_code)

    async with database.connect() as connection:
        declaration = await find_declaration_by_code(connection, code=parsed_code)
    if declaration is None:
        return render_page("unknown", status_code=404, typed_code=typed_code)
    return render_page("confirmed", status_code=200, typed_code="", declaration=declaration)
