import hashlib

from amparo.operators.models import AuditEntry
from amparo.persons.models import InsuredPerson
from tests.importer.files import EXAMPLE_DIRECTORY, select_rows
from tests.support.commands import invoke_command

PERSONS_PATH = EXAMPLE_DIRECTORY / "persons.csv"


async def test_import_prints_its_counts():
    result = await invoke_command("import", "persons", PERSONS_PATH)

    assert result.stdout == "persons: 3 read, 3 changed.\n"


async def test_import_is_audited_with_the_file_name_and_digest():
    await invoke_command("import", "persons", PERSONS_PATH)

    digest = hashlib.sha256(PERSONS_PATH.read_bytes()).hexdigest()
    assert await select_rows(AuditEntry.action, AuditEntry.record_keys) == [
        ("import persons", ["persons.csv", digest])
    ]


async def test_dry_run_counts_and_saves_nothing():
    result = await invoke_command("import", "persons", PERSONS_PATH, "--dry-run")

    assert result.stdout == "persons: 3 read, 3 would change (dry run).\n"
    assert await select_rows(InsuredPerson.id) == []


async def test_refused_file_exits_with_1():
    result = await invoke_command("import", "periods", EXAMPLE_DIRECTORY / "periods.csv")

    assert result.exit_code == 1
    assert result.stderr.endswith("No insured person has this CPF\nNothing was imported.\n")
