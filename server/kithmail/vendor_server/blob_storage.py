"""Storage for raw messages, which include their attachments."""

import os
from pathlib import Path
from typing import IO, Protocol
from urllib.parse import urlsplit
from urllib.request import url2pathname

from flask import current_app

from kithmail.errors import OperationRefusedError


class BlobStorage(Protocol):
    def write_blob(self, key: str, content: bytes) -> None:
        """Return only when `content` is durable."""

    def open_blob(self, key: str) -> IO[bytes]: ...

    def delete_blob(self, key: str) -> None:
        """A missing blob is not an error."""


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class DiskBlobStorage:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self._directory = directory

    def write_blob(self, key: str, content: bytes) -> None:
        with (self._directory / key).open("xb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        sync_directory(self._directory)

    def open_blob(self, key: str) -> IO[bytes]:
        return (self._directory / key).open("rb")

    def delete_blob(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)


class S3BlobStorage:
    """boto3 reads the endpoint and the credentials from the standard AWS_* environment variables."""

    def __init__(self, bucket: str, key_prefix: str) -> None:
        # A process that uses no S3 saves the memory and the startup time of these modules.
        import boto3
        from botocore.config import Config

        config = Config(connect_timeout=5, read_timeout=30, retries={"mode": "standard"})
        self._client = boto3.Session().client("s3", config=config)
        self._bucket = bucket
        self._key_prefix = f"{key_prefix}/" if key_prefix else ""

    def write_blob(self, key: str, content: bytes) -> None:
        self._client.put_object(Bucket=self._bucket, Key=self._key_prefix + key, Body=content)

    def open_blob(self, key: str) -> IO[bytes]:
        body: IO[bytes] = self._client.get_object(Bucket=self._bucket, Key=self._key_prefix + key)["Body"]
        return body

    def delete_blob(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=self._key_prefix + key)


def create_blob_storage(url: str) -> BlobStorage:
    parts = urlsplit(url)
    if parts.scheme == "s3":
        return S3BlobStorage(parts.netloc, parts.path.strip("/"))
    return DiskBlobStorage(Path(url2pathname(parts.path)))


def get_blob_storage() -> BlobStorage:
    storage: BlobStorage | None = current_app.extensions.get("blob_storage")
    if storage is None:
        raise OperationRefusedError("This server stores no mail, because BLOB_STORAGE_URL is not set.")
    return storage
