"""Entry point of the worker and the scheduler: `celery --app fanfold.worker worker` or `beat`."""

from celery import Celery

from fanfold import wsgi

celery: Celery = wsgi.app.extensions["celery"]
