"""The object storage stand-in: moto's S3, in memory. It allows requests from any origin."""

from moto.core.models import DEFAULT_ACCOUNT_ID
from moto.moto_server.werkzeug_app import create_backend_app
from moto.s3.models import s3_backends
from werkzeug.serving import BaseWSGIServer, make_server

from dev.environment import HOST


def create_storage_server(port: int, bucket: str) -> BaseWSGIServer:
    s3_backends[DEFAULT_ACCOUNT_ID]["aws"].create_bucket(bucket, "us-east-1")
    return make_server(HOST, port, create_backend_app("s3"), threaded=True)
