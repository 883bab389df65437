"""Production settings of the API processes: `gunicorn --config python:fanfold.gunicorn_config`.

With one process per available core, each is pinned to its core on Linux. Its threads then pass
the GIL without changing cores, which saves a third or more of the CPU time.
"""

import gc
import os
import sys
from typing import Protocol

AVAILABLE_CORES = sorted(os.sched_getaffinity(0)) if sys.platform == "linux" else []

wsgi_app = "fanfold.wsgi:app"
# Threads keep a process responsive while some of its requests wait for PayPal.
worker_class = "gthread"
threads = 16
control_socket_disable = True

core_by_worker: dict[object, int] = {}


class Arbiter(Protocol):
    num_workers: int


def pre_fork(server: Arbiter, worker: object) -> None:
    """Assign the core that has the fewest workers."""
    # With fewer workers, all instances on a host would be pinned to the same first cores.
    if server.num_workers == len(AVAILABLE_CORES):
        assigned_cores = list(core_by_worker.values())
        core_by_worker[worker] = min(AVAILABLE_CORES, key=assigned_cores.count)


def post_fork(_server: object, worker: object) -> None:
    if sys.platform == "linux" and worker in core_by_worker:
        os.sched_setaffinity(0, {core_by_worker[worker]})


def child_exit(_server: object, worker: object) -> None:
    core_by_worker.pop(worker, None)


def post_worker_init(_worker: object) -> None:
    # Modules, models and schemas are never freed, so full collections need not traverse them.
    gc.collect()
    gc.freeze()
    # At the default threshold, several collections run before a request's objects are freed.
    gc.set_threshold(10_000)
