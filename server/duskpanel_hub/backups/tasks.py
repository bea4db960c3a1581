from collections.abc import Mapping
from functools import cache
from typing import TYPE_CHECKING, Any

import boto3
from botocore.config import Config
from flask import current_app

from duskpanel_hub.backups.models import BackupCopy
from duskpanel_hub.jobs import run_due_jobs

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client


def copy_backups() -> None:
    # A client takes about 100 ms to create, and most runs have nothing to upload.
    get_client = cache(lambda: create_s3_client(current_app.config))

    def upload_copy(backup_copy: BackupCopy) -> None:
        get_client().put_object(
            Bucket=current_app.config["S3_BUCKET"],
            Key=backup_copy.object_key,
            Body=backup_copy.content.encode(),
            ContentType="application/json",
        )

    run_due_jobs(BackupCopy, upload_copy)


def create_s3_client(config: Mapping[str, Any]) -> "S3Client":
    # boto3's default session is not thread-safe.
    return boto3.Session().client(
        "s3",
        endpoint_url=config["S3_ENDPOINT_URL"],
        region_name=config["S3_REGION"],
        aws_access_key_id=config["S3_ACCESS_KEY_ID"],
        aws_secret_access_key=config["S3_SECRET_ACCESS_KEY"],
        config=Config(
            connect_timeout=5,
            read_timeout=15,
            retries={"total_max_attempts": 1},
            # Several S3-compatible stores reject the checksum trailers that boto3 adds by default.
            request_checksum_calculation="when_required",
        ),
    )
