"""A FileStore in an S3-compatible bucket. boto3 reads its credentials and region itself."""

import boto3
from botocore.config import Config

CLIENT_CONFIG = Config(
    connect_timeout=3, read_timeout=10, retries={"mode": "standard", "total_max_attempts": 2}
)


class S3FileStore:
    def __init__(self, bucket: str, endpoint_url: str | None) -> None:
        self._bucket = bucket
        self._client = boto3.client("s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG)

    def write_file(self, key: str, content: bytes) -> None:
        self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def read_file(self, key: str) -> bytes:
        try:
            return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
        except self._client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(f"bucket {self._bucket!r} has no key {key!r}") from error

    def delete_file(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=key)
