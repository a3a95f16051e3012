"""Archives in S3-compatible object storage."""

from datetime import datetime, timedelta
from functools import cache
from typing import IO, TYPE_CHECKING
from uuid import UUID

import boto3
from botocore.config import Config
from flask import current_app

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client

KEY_PREFIX = "exports/"
URL_LIFETIME = timedelta(minutes=5)


def get_client() -> "S3Client":
    config = current_app.config
    return create_client(
        config["STORAGE_ENDPOINT_URL"],
        config["STORAGE_REGION"],
        config["STORAGE_ACCESS_KEY_ID"],
        config["STORAGE_SECRET_ACCESS_KEY"],
    )


@cache
def create_client(
    endpoint_url: str | None, region: str, access_key_id: str, secret_access_key: str
) -> "S3Client":
    return boto3.Session(access_key_id, secret_access_key, region_name=region).client(
        "s3",
        endpoint_url=endpoint_url,
        config=Config(
            signature_version="s3v4",
            connect_timeout=2,
            read_timeout=5,
            retries={"total_max_attempts": 2},
        ),
    )


def get_bucket() -> str:
    return str(current_app.config["STORAGE_BUCKET"])


def build_key(user_id: UUID, export_id: UUID) -> str:
    return f"{KEY_PREFIX}{user_id}/{export_id}.zip"


def upload_archive(key: str, archive: IO[bytes]) -> None:
    get_client().put_object(
        Bucket=get_bucket(), Key=key, Body=archive, ContentType="application/zip"
    )


def create_download_url(key: str, file_name: str) -> str:
    return get_client().generate_presigned_url(
        "get_object",
        Params={
            "Bucket": get_bucket(),
            "Key": key,
            "ResponseContentDisposition": f'attachment; filename="{file_name}"',
        },
        ExpiresIn=int(URL_LIFETIME.total_seconds()),
    )


def delete_archive(key: str) -> None:
    get_client().delete_object(Bucket=get_bucket(), Key=key)


def delete_archives_stored_before(cutoff: datetime) -> None:
    paginator = get_client().get_paginator("list_objects_v2")
    for page in paginator.paginate(Bucket=get_bucket(), Prefix=KEY_PREFIX):
        for stored_object in page.get("Contents", []):
            if stored_object["LastModified"] <= cutoff:
                delete_archive(stored_object["Key"])
