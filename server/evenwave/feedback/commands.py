import click
from flask.cli import AppGroup
from sqlalchemy import select

from evenwave.auth.models import User
from evenwave.database import db
from evenwave.feedback.models import Feedback
from evenwave.fields import format_instant

feedback_cli = AppGroup("feedback", help="Read the feedback that users sent.")


@feedback_cli.command("list")
@click.option("--limit", type=click.IntRange(min=1), default=50, show_default=True)
def list_feedback(limit: int) -> None:
    """Print feedback, most recently received first."""
    rows = db.session.execute(
        select(Feedback, User.email).join(User).order_by(Feedback.received_at.desc()).limit(limit)
    ).all()
    if not rows:
        click.echo("No feedback has been received.")
    for feedback, email in rows:
        rating = f"{feedback.rating}/5" if feedback.rating else "no rating"
        heading = f"{format_instant(feedback.received_at)}  {email}  {rating}"
        click.echo(escape_control_characters(f"{heading}  app {feedback.app_version}"))
        for line in feedback.message.splitlines():
            click.echo(f"    {escape_control_characters(line)}")
        click.echo()


def escape_control_characters(text: str) -> str:
    """Keep a user's text from sending escape sequences to the terminal."""
    return "".join(char if char.isprintable() else ascii(char)[1:-1] for char in text)
