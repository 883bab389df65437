from types import SimpleNamespace

import pytest

from fanfold import gunicorn_config


@pytest.fixture(autouse=True)
def two_available_cores(monkeypatch):
    monkeypatch.setattr(gunicorn_config, "AVAILABLE_CORES", [2, 3])
    monkeypatch.setattr(gunicorn_config, "core_by_worker", {})


def fork_workers(*workers, worker_count=2):
    for worker in workers:
        gunicorn_config.pre_fork(SimpleNamespace(num_workers=worker_count), worker)


def test_workers_get_different_cores():
    fork_workers("first", "second")

    assert gunicorn_config.core_by_worker == {"first": 2, "second": 3}


def test_replacement_worker_gets_the_core_of_the_exited_worker():
    fork_workers("first", "second")
    gunicorn_config.child_exit(None, "second")

    fork_workers("third")

    assert gunicorn_config.core_by_worker == {"first": 2, "third": 3}


def test_fewer_workers_than_cores_are_not_pinned():
    fork_workers("first", worker_count=1)

    assert gunicorn_config.core_by_worker == {}
