"""File storage: a local directory (`file://`) or an S3-compatible bucket (`s3://`)."""

import os
from datetime import timedelta

from obstore.store import ObjectStore, from_url

RETRY_TIMEOUT = timedelta(seconds=3)
REQUEST_TIMEOUT = "4s"


def create_file_storage(storage_url: str) -> ObjectStore:
    if storage_url.startswith("file://"):
        return from_url(storage_url, mkdir=True)
    # Passing `client_options` would discard those of the environment, such as AWS_ALLOW_HTTP.
    os.environ.setdefault("AWS_TIMEOUT", REQUEST_TIMEOUT)
    return from_url(storage_url, retry_config={"max_retries": 2, "retry_timeout": RETRY_TIMEOUT})
