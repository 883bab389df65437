"""Production settings of the API processes: `gunicorn --config python:fanfold.gunicorn_config`.

WEB_CONCURRENCY sets the number of processes, which should equal the number of cores.
"""

import gc

wsgi_app = "fanfold.wsgi:app"
# Threads keep a process responsive while some of its requests wait for PayPal.
worker_class = "gthread"
threads = 16
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # Modules, models and schemas are never freed, so full collections need not traverse them.
    gc.collect()
    gc.freeze()
    # At the default threshold, several collections run before a request's objects are freed.
    gc.set_threshold(10_000)
