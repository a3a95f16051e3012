"""The application factory."""

from collections.abc import Mapping
from typing import Any

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

from evenwave import health
from evenwave.account import routes as account
from evenwave.api import create_api
from evenwave.articles import routes as articles
from evenwave.articles.commands import articles_cli
from evenwave.auth import routes as auth
from evenwave.auth import session_routes
from evenwave.auth.rate_limits import limiter
from evenwave.auth.sessions import jwt
from evenwave.clock import Clock, get_system_time
from evenwave.database import db
from evenwave.errors import register_error_handlers
from evenwave.exports import routes as exports
from evenwave.feedback import routes as feedback
from evenwave.feedback.commands import feedback_cli
from evenwave.jobs import init_celery
from evenwave.live.publisher import init_publisher
from evenwave.logs import register_request_logging
from evenwave.mail import mail
from evenwave.pages import routes as pages
from evenwave.settings import load_settings
from evenwave.sync import routes as sync


def create_app(settings: Mapping[str, Any] | None = None, clock: Clock = get_system_time) -> Flask:
    """Build the application. Without `settings`, they are read from the environment."""
    app = Flask("evenwave")
    app.config.update(settings or load_settings())
    app.extensions["clock"] = clock
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=app.config["TRUSTED_PROXY_COUNT"], x_proto=0
    )

    register_request_logging(app)
    app.after_request(add_security_headers)
    db.init_app(app)
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    init_celery(app)
    init_publisher(app)

    api = create_api(app)
    for module in (auth, session_routes, account, sync, articles, feedback, exports, health):
        api.register_blueprint(module.blueprint)
    app.register_blueprint(pages.blueprint)
    register_error_handlers(app)
    app.cli.add_command(articles_cli)
    app.cli.add_command(feedback_cli)
    return app


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Referrer-Policy"] = "no-referrer"
    response.headers["Content-Security-Policy"] = (
        "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    )
    return response
