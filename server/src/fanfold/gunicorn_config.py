"""Production settings of the API processes: `gunicorn --config python:fanfold.gunicorn_config`.

On Linux, WORKER_CORES=0,1 pins each process to one of those cores. Its threads then pass the GIL
without changing cores, which saves about a quarter of the CPU time.
"""

import gc
import os
import sys

WORKER_CORES = [int(core) for core in os.environ.get("WORKER_CORES", "").replace(",", " ").split()]

wsgi_app = "fanfold.wsgi:app"
# Threads keep a process responsive while some of its requests wait for PayPal.
worker_class = "gthread"
threads = 16
control_socket_disable = True

core_by_worker: dict[object, int] = {}


def pre_fork(_server: object, worker: object) -> None:
    """Assign the core that has the fewest workers."""
    if WORKER_CORES:
        assigned_cores = list(core_by_worker.values())
        core_by_worker[worker] = min(WORKER_CORES, key=assigned_cores.count)


def post_fork(_server: object, worker: object) -> None:
    if sys.platform == "linux" and WORKER_CORES:
        os.sched_setaffinity(0, {core_by_worker[worker]})


def child_exit(_server: object, worker: object) -> None:
    core_by_worker.pop(worker, None)


def post_worker_init(_worker: object) -> None:
    # Modules, models and schemas are never freed, so full collections need not traverse them.
    gc.collect()
    gc.freeze()
    # At the default threshold, several collections run before a request's objects are freed.
    gc.set_threshold(10_000)
