"""Production settings of the API processes: `gunicorn --config python:fanfold.gunicorn_config`.

WEB_CONCURRENCY sets the number of processes, which should equal the number of cores.
"""

wsgi_app = "fanfold.wsgi:app"
# Threads keep a process answering while some of its requests wait for PayPal.
worker_class = "gthread"
threads = 8
control_socket_disable = True
