"""Entry point of the Celery worker and scheduler."""

from evenwave import cleanup
from evenwave.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
celery.add_periodic_task(cleanup.INTERVAL, cleanup.delete_expired_data.s())
