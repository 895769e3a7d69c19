"""File storage: a local directory (`file://`) or an S3-compatible bucket (`s3://`)."""

from datetime import timedelta

from obstore.store import ObjectStore, from_url

RETRY_TIMEOUT = timedelta(seconds=3)
REQUEST_TIMEOUT = timedelta(seconds=4)


def create_file_storage(storage_url: str) -> ObjectStore:
    if storage_url.startswith("file://"):
        return from_url(storage_url, mkdir=True)
    return from_url(
        storage_url,
        client_options={"timeout": REQUEST_TIMEOUT},
        retry_config={"max_retries": 2, "retry_timeout": RETRY_TIMEOUT},
    )
