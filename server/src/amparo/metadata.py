"""The complete schema, for Alembic."""

from importlib import import_module
from pathlib import Path

from alembic.config import Config
from sqlalchemy import MetaData

from amparo.database import Base

PACKAGE_DIRECTORY = Path(__file__).parent


def load_metadata() -> MetaData:
    """Import every domain's models.py, which registers its tables."""
    for path in sorted(PACKAGE_DIRECTORY.glob("*/models.py")):
        import_module(f"amparo.{path.parent.name}.models")
    return Base.metadata


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "amparo:migrations")
    return config
