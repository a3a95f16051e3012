"""Entry point of the API process and the Flask CLI."""

from evenwave.app import create_app
from evenwave.logs import configure_logging

configure_logging()
app = create_app()
