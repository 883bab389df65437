"""Production entry point: `gunicorn fanfold.wsgi:app`."""

from fanfold.app import load_app

app = load_app()
