"""Prepares the database at `DATABASE_URL`."""

import getpass
import os
from pathlib import Path

import click
import redis
from alembic import command
from alembic.config import Config
from flask import Flask
from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from evenwave.articles.commands import CONTENT_DIRECTORY, load_articles
from evenwave.settings import REDIS_CLIENT_OPTIONS

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def prepare_database(app: Flask, *, reset: bool) -> None:
    """Create the database if it is absent, migrate it and load the articles."""
    url: URL = app.config["SQLALCHEMY_DATABASE_URI"]
    try:
        if reset:
            drop_database(url)
        create_database(url)
    except DBAPIError as error:
        raise click.ClickException(describe_database_error(url, error)) from None
    with app.app_context():
        command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
        load_articles(CONTENT_DIRECTORY)


def connect_to_maintenance_database(url: URL) -> Connection:
    return create_engine(
        url.set(database="postgres"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": 3, "client_encoding": "utf8"},
    ).connect()


def create_database(url: URL) -> None:
    with connect_to_maintenance_database(url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}) is None:
            name = connection.dialect.identifier_preparer.quote(str(url.database))
            connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))


def drop_database(url: URL) -> None:
    with connect_to_maintenance_database(url) as connection:
        name = connection.dialect.identifier_preparer.quote(str(url.database))
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def describe_database_error(url: URL, error: DBAPIError) -> str:
    reason = str(error.orig).splitlines()[0]
    role = url.username or os.environ.get("PGUSER") or getpass.getuser()
    if f'role "{role}" does not exist' in reason:
        return (
            f"PostgreSQL has no role {role}. "
            f"Run `sudo -u postgres createuser --createdb {role}`, or set DATABASE_URL."
        )
    return f"Cannot use PostgreSQL at {url}. Start it, or set DATABASE_URL. ({reason})"


def check_redis(url: str) -> None:
    try:
        redis.Redis.from_url(url, **REDIS_CLIENT_OPTIONS).ping()
    except (redis.RedisError, ValueError) as error:
        raise click.ClickException(
            f"Cannot use Redis. Start it, or set REDIS_URL. ({error})"
        ) from None
