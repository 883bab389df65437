import subprocess
import sys

import boto3
import pytest
from moto import mock_aws

from fanfold.integrations.storage import create_file_store
from fanfold.settings import StorageSettings


@pytest.fixture
def disk_store(tmp_path):
    return create_file_store(StorageSettings(directory=tmp_path))


@pytest.fixture
def s3_store(monkeypatch):
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    with mock_aws():
        boto3.client("s3").create_bucket(Bucket="fanfold-test")
        yield create_file_store(StorageSettings(s3_bucket="fanfold-test"))


@pytest.fixture(params=["disk_store", "s3_store"])
def file_store(request):
    return request.getfixturevalue(request.param)


def test_read_file_returns_written_content(file_store):
    file_store.write_file("images/1/full.jpg", b"\xff\x00content")

    assert file_store.read_file("images/1/full.jpg") == b"\xff\x00content"


def test_write_file_replaces_content(file_store):
    file_store.write_file("rates.json", b"first version")

    file_store.write_file("rates.json", b"second")

    assert file_store.read_file("rates.json") == b"second"


def test_read_file_raises_for_missing_key(file_store):
    with pytest.raises(FileNotFoundError):
        file_store.read_file("images/1/full.jpg")


def test_delete_file_removes_content(file_store):
    file_store.write_file("rates.json", b"content")

    file_store.delete_file("rates.json")

    with pytest.raises(FileNotFoundError):
        file_store.read_file("rates.json")


def test_delete_file_with_missing_key_changes_nothing(file_store):
    file_store.write_file("images/1/full.jpg", b"content")

    file_store.delete_file("images/1/thumbnail.jpg")

    assert file_store.read_file("images/1/full.jpg") == b"content"


def test_s3_store_writes_to_the_configured_bucket(s3_store):
    s3_store.write_file("rates.json", b"content")

    listing = boto3.client("s3").list_objects_v2(Bucket="fanfold-test")
    assert [item["Key"] for item in listing["Contents"]] == ["rates.json"]


def test_app_with_disk_store_does_not_import_boto3(pytestconfig):
    program = """
import sys
from dev.environment import LocalEnvironment
from fanfold.app import create_app
from fanfold.integrations.services import create_services

settings = LocalEnvironment().build_settings()
create_app(settings, create_services(settings))
print("boto3" in sys.modules)
"""

    output = subprocess.check_output([sys.executable, "-c", program], cwd=pytestconfig.rootpath)

    assert output.strip() == b"False"
