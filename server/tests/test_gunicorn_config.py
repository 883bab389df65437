import pytest

from fanfold import gunicorn_config


@pytest.fixture
def core_by_worker(monkeypatch):
    """The assignments after two workers have started on cores 2 and 3."""
    monkeypatch.setattr(gunicorn_config, "WORKER_CORES", [2, 3])
    monkeypatch.setattr(gunicorn_config, "core_by_worker", {})
    gunicorn_config.pre_fork(None, "first")
    gunicorn_config.pre_fork(None, "second")
    return gunicorn_config.core_by_worker


def test_each_worker_gets_its_own_core(core_by_worker):
    assert core_by_worker == {"first": 2, "second": 3}


def test_new_worker_gets_the_core_of_the_worker_that_exited(core_by_worker):
    gunicorn_config.child_exit(None, "second")

    gunicorn_config.pre_fork(None, "third")

    assert core_by_worker == {"first": 2, "third": 3}
