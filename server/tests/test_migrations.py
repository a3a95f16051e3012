from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.database_setup import ALEMBIC_CONFIG_PATH
from evenwave.database import db


def test_the_migrations_produce_the_models_schema(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_the_migrations_can_be_reversed(app):
    with app.app_context():
        command.downgrade(Config(ALEMBIC_CONFIG_PATH), "base")
        table_names = inspect(db.engine).get_table_names()
        command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")

    assert table_names == ["alembic_version"]
