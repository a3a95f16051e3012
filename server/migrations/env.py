"""Runs migrations on the current application's database, or else on `DATABASE_URL`."""

from alembic import context
from flask import current_app, has_app_context

from evenwave.app import create_app
from evenwave.database import Base, db

app = current_app if has_app_context() else create_app()

with app.app_context(), db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
