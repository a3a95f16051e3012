"""Loads the Markdown files of the library into the database."""

import tomllib
from pathlib import Path

import click
from flask.cli import AppGroup
from marshmallow import ValidationError
from sqlalchemy import delete

from evenwave.articles.models import Article
from evenwave.articles.schemas import FrontMatterSchema
from evenwave.database import db

CONTENT_DIRECTORY = Path(__file__).parent / "content"
FRONT_MATTER_DELIMITER = "+++\n"

articles_cli = AppGroup("articles", help="Manage the article library.")


@articles_cli.command("load")
@click.argument(
    "directory",
    required=False,
    type=click.Path(exists=True, file_okay=False, path_type=Path),
)
def load_articles_command(directory: Path | None) -> None:
    """Replace the stored articles with the files in DIRECTORY (default: the bundled ones)."""
    click.echo(f"Loaded {load_articles(directory or CONTENT_DIRECTORY)} articles.")


def load_articles(directory: Path) -> int:
    articles = [read_article(path) for path in sorted(directory.glob("*.md"))]
    db.session.execute(delete(Article))
    db.session.add_all(articles)
    db.session.commit()
    return len(articles)


def read_article(path: Path) -> Article:
    sections = path.read_text(encoding="utf-8").split(FRONT_MATTER_DELIMITER, maxsplit=2)
    if len(sections) != 3 or sections[0]:
        raise click.ClickException(f"{path.name}: expected front matter between two +++ lines.")
    _, front_matter, body = sections
    try:
        attributes = FrontMatterSchema().load(tomllib.loads(front_matter))
    except (tomllib.TOMLDecodeError, ValidationError) as error:
        raise click.ClickException(f"{path.name}: invalid front matter: {error}") from error
    return Article(id=path.stem, body=body.strip(), **attributes)
