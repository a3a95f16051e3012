"""`python -m dev COMMAND` runs one process with development settings.

Commands import what they need when they run, because moto and the application load slowly.
"""

import logging
import os
import socket
import sys
from pathlib import Path
from typing import NoReturn

import click

from dev.environment import HOST, build_environment, get_port

PASS_ARGUMENTS = {"ignore_unknown_options": True, "help_option_names": []}


@click.group()
def cli() -> None:
    """Run the server's processes and stand-ins on loopback."""
    os.environ.update(build_environment(os.environ))
    os.chdir(Path(__file__).parent.parent)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)


@cli.command("setup")
@click.option("--reset", is_flag=True, help="Drop the database first.")
def set_up_database(reset: bool) -> None:
    """Create and migrate the database, and load the articles."""
    from dev.database_setup import check_redis, prepare_database
    from evenwave.app import create_app

    check_redis(os.environ["REDIS_URL"])
    prepare_database(create_app(), reset=reset)
    click.echo("The database is ready.")


@cli.command("api")
def run_api() -> None:
    """Serve the API on API_PORT."""
    get_free_port("API_PORT")
    execute_module("gunicorn", "--config", "gunicorn.conf.py", "--graceful-timeout", "1")


@cli.command("live")
def run_live_updates() -> None:
    """Serve Socket.IO on LIVE_PORT."""
    get_free_port("LIVE_PORT")
    execute_module("gunicorn", "--config", "gunicorn.live.conf.py")


@cli.command("worker")
def run_worker() -> None:
    """Run the Celery worker."""
    execute_module("celery", "--quiet", "--app", "evenwave.worker", "worker", "--pool", "solo")


@cli.command("mail")
def run_mail() -> None:
    """Accept mail on SMTP_PORT, and serve GET /messages?to= on MAIL_HTTP_PORT."""
    from aiosmtpd.controller import Controller
    from werkzeug.serving import make_server

    from dev.mail_server import InMemoryMailbox, create_mailbox_app

    mailbox = InMemoryMailbox()
    http_port = get_free_port("MAIL_HTTP_PORT")
    Controller(mailbox, HOST, get_free_port("SMTP_PORT"), ready_timeout=30).start()
    make_server(HOST, http_port, create_mailbox_app(mailbox), threaded=True).serve_forever()


@cli.command("storage")
def run_storage() -> None:
    """Serve S3 on STORAGE_PORT."""
    from dev.storage_server import create_bucket, create_storage_server

    create_bucket(os.environ["STORAGE_BUCKET"])
    create_storage_server(get_free_port("STORAGE_PORT")).serve_forever()


@cli.command("openapi")
def write_openapi() -> None:
    """Write openapi.json. Needs neither PostgreSQL nor Redis."""
    execute_module("flask", "--app", "evenwave.wsgi", "openapi", "write", "openapi.json")


@cli.command("flask", context_settings=PASS_ARGUMENTS)
@click.argument("arguments", nargs=-1)
def run_flask(arguments: tuple[str, ...]) -> None:
    """Run a Flask CLI command, such as `feedback list`."""
    execute_module("flask", "--app", "evenwave.wsgi", *arguments)


@cli.command("alembic", context_settings=PASS_ARGUMENTS)
@click.argument("arguments", nargs=-1)
def run_alembic(arguments: tuple[str, ...]) -> None:
    """Run an Alembic command, such as `revision --autogenerate`."""
    execute_module("alembic", *arguments)


def get_free_port(variable_name: str) -> int:
    port = get_port(variable_name)
    try:
        socket.create_server((HOST, port)).close()
    except OSError:
        raise click.ClickException(
            f"Port {port} is in use. Stop the process that holds it, or set {variable_name}."
        ) from None
    return port


def execute_module(module: str, *arguments: str) -> NoReturn:
    """Replace this process, so that signals reach the module directly."""
    os.execv(sys.executable, [sys.executable, "-m", module, *arguments])


cli()
