"""Articles need no token, so that no request links an account to what it reads."""

from flask import Response, jsonify, request
from sqlalchemy import select
from sqlalchemy.orm import defer

from evenwave.api import PUBLIC, Blueprint
from evenwave.articles.models import Article
from evenwave.articles.schemas import ArticleListSchema, ArticleSchema
from evenwave.database import db
from evenwave.errors import ApiError

blueprint = Blueprint("articles", __name__)


@blueprint.get("/articles")
@blueprint.doc(operationId="listArticles", **PUBLIC)
@blueprint.response(200, ArticleListSchema)
@blueprint.alt_response(304, "NOT_MODIFIED")
def list_articles() -> Response:
    """List the summaries in display order. Supports `ETag` and `If-None-Match`."""
    query = select(Article).options(defer(Article.body)).order_by(Article.position, Article.id)
    response = jsonify(ArticleListSchema().dump({"articles": db.session.scalars(query).all()}))
    response.cache_control.no_cache = True
    response.add_etag()
    response.make_conditional(request)
    return response


@blueprint.get("/articles/<id>")
@blueprint.doc(operationId="getArticle", **PUBLIC)
@blueprint.response(200, ArticleSchema)
@blueprint.alt_response(404, "NOT_FOUND")
def get_article(id: str) -> Article:
    """Get an article with its body."""
    # PostgreSQL refuses NUL in a parameter.
    article = db.session.get(Article, id) if id.isprintable() else None
    if article is None:
        raise ApiError(404, "not_found", "This article is no longer available.")
    return article
