"""The object storage stand-in: moto's S3, in memory. It allows requests from any origin."""

from moto.core.models import DEFAULT_ACCOUNT_ID
from moto.moto_server.werkzeug_app import create_backend_app
from moto.s3.models import s3_backends
from werkzeug.serving import BaseWSGIServer, make_server

from dev.environment import HOST


def create_bucket(name: str) -> None:
    s3_backends[DEFAULT_ACCOUNT_ID]["aws"].create_bucket(name, "us-east-1")


def create_storage_server(port: int) -> BaseWSGIServer:
    return make_server(HOST, port, create_backend_app("s3"), threaded=True)
