"""Private storage of files by key. Routes decide who may read a file."""

from pathlib import Path
from typing import Protocol
from uuid import uuid4

from fanfold.settings import StorageSettings


class FileStore(Protocol):
    def write_file(self, key: str, content: bytes) -> None:
        """Create or replace the file atomically."""

    def read_file(self, key: str) -> bytes:
        """Return the content, or raise FileNotFoundError."""

    def delete_file(self, key: str) -> None:
        """Delete the file if it exists."""


class DiskFileStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write_file(self, key: str, content: bytes) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_name(f"{uuid4()}.tmp")
        temporary_path.write_bytes(content)
        temporary_path.replace(path)

    def read_file(self, key: str) -> bytes:
        return (self._directory / key).read_bytes()

    def delete_file(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)


def create_file_store(settings: StorageSettings) -> FileStore:
    if not settings.s3_bucket:
        return DiskFileStore(settings.directory)
    # Imported here, so that processes that store files on disk do not hold boto3 in memory.
    from fanfold.integrations.s3_storage import S3FileStore  # noqa: PLC0415

    return S3FileStore(settings.s3_bucket, settings.s3_endpoint_url)
