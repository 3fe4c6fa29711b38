"""Fictional branches in real cities: one in each capital, and several around Belo Horizonte."""

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.branches.schemas import BranchInput, MunicipalityInput
from amparo.branches.service import upsert_branches, upsert_municipalities

# State, city, latitude, longitude and time zone.
CAPITALS = [
    ("AC", "Rio Branco", -9.97, -67.81, "Rio_Branco"),
    ("AL", "Maceió", -9.66, -35.73, "Maceio"),
    ("AM", "Manaus", -3.12, -60.02, "Manaus"),
    ("AP", "Macapá", 0.03, -51.07, "Belem"),
    ("BA", "Salvador", -12.97, -38.50, "Bahia"),
    ("CE", "Fortaleza", -3.73, -38.53, "Fortaleza"),
    ("DF", "Brasília", -15.79, -47.88, "Sao_Paulo"),
    ("ES", "Vitória", -20.31, -40.31, "Sao_Paulo"),
    ("GO", "Goiânia", -16.68, -49.26, "Sao_Paulo"),
    ("MA", "São Luís", -2.53, -44.30, "Fortaleza"),
    ("MS", "Campo Grande", -20.46, -54.62, "Campo_Grande"),
    ("MT", "Cuiabá", -15.60, -56.10, "Cuiaba"),
    ("PA", "Belém", -1.45, -48.49, "Belem"),
    ("PB", "João Pessoa", -7.12, -34.87, "Fortaleza"),
    ("PE", "Recife", -8.05, -34.89, "Recife"),
    ("PI", "Teresina", -5.09, -42.80, "Fortaleza"),
    ("PR", "Curitiba", -25.43, -49.27, "Sao_Paulo"),
    ("RJ", "Rio de Janeiro", -22.91, -43.19, "Sao_Paulo"),
    ("RN", "Natal", -5.79, -35.21, "Fortaleza"),
    ("RO", "Porto Velho", -8.76, -63.90, "Porto_Velho"),
    ("RR", "Boa Vista", 2.82, -60.67, "Boa_Vista"),
    ("RS", "Porto Alegre", -30.03, -51.22, "Sao_Paulo"),
    ("SC", "Florianópolis", -27.59, -48.55, "Sao_Paulo"),
    ("SE", "Aracaju", -10.92, -37.06, "Maceio"),
    ("SP", "São Paulo", -23.55, -46.63, "Sao_Paulo"),
    ("TO", "Palmas", -10.18, -48.33, "Araguaina"),
]

# Name, city, address, latitude, longitude and whether it offers assessments.
MINAS_GERAIS_BRANCHES = [
    ("Centro", "Belo Horizonte", "Rua das Acácias, 120 · Centro", -19.915, -43.938, True),
    ("Floresta", "Belo Horizonte", "Av. dos Ipês, 845 · Floresta", -19.910, -43.922, False),
    ("Pampulha", "Belo Horizonte", "Av. das Garças, 1510 · Pampulha", -19.855, -43.965, True),
    ("Contagem", "Contagem", "Av. dos Tecelões, 2300 · Eldorado", -19.940, -44.045, True),
    ("Betim", "Betim", "Rua dos Oleiros, 77 · Centro", -19.968, -44.198, False),
    ("Sete Lagoas", "Sete Lagoas", "Rua das Grutas, 402 · Centro", -19.465, -44.247, True),
]
CENTRAL_BRANCH_CODE = "MG-1"

# All but the first have no branch, and the last three have none within 100 km.
MUNICIPALITIES = [
    MunicipalityInput(ibge_code="3106200", name="Belo Horizonte", lat=-19.92, lng=-43.94),
    MunicipalityInput(ibge_code="3156700", name="Sabará", lat=-19.89, lng=-43.81),
    MunicipalityInput(ibge_code="3146107", name="Ouro Preto", lat=-20.39, lng=-43.50),
    MunicipalityInput(ibge_code="2609600", name="Olinda", lat=-8.01, lng=-34.85),
    MunicipalityInput(ibge_code="3135209", name="Januária", lat=-15.49, lng=-44.36),
    MunicipalityInput(ibge_code="1304203", name="Tefé", lat=-3.35, lng=-64.71),
    MunicipalityInput(ibge_code="2605301", name="Exu", lat=-7.51, lng=-39.72),
]

STREETS = ["Rua dos Jacarandás", "Av. das Palmeiras", "Rua das Mangueiras", "Av. dos Buritis"]


def build_branches() -> list[BranchInput]:
    capital_rows = [
        {
            "code": f"{state}-1",
            "name": f"Agência {city}",
            "state": state,
            "city": city,
            "address": f"{STREETS[index % len(STREETS)]}, {100 + 37 * index} · Centro",
            "lat": lat,
            "lng": lng,
            "time_zone": f"America/{time_zone}",
            "offers_assessment": True,
        }
        for index, (state, city, lat, lng, time_zone) in enumerate(CAPITALS)
    ]
    regional_rows = [
        {
            "code": f"MG-{number}",
            "name": f"Agência {name}",
            "state": "MG",
            "city": city,
            "address": address,
            "lat": lat,
            "lng": lng,
            "time_zone": "America/Sao_Paulo",
            "offers_assessment": offers_assessment,
        }
        for number, (name, city, address, lat, lng, offers_assessment) in enumerate(
            MINAS_GERAIS_BRANCHES, start=1
        )
    ]
    return [
        BranchInput.model_validate(row | {"hours": "Seg. a sex., 7h às 17h"})
        for row in capital_rows + regional_rows
    ]


async def seed_branches(session: AsyncSession) -> None:
    await upsert_branches(session, build_branches())
    await upsert_municipalities(session, MUNICIPALITIES)
