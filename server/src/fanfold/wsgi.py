"""Production entry point: `gunicorn fanfold.wsgi:app`."""

from fanfold.app import load_app

# The commands would keep libraries such as Alembic in the memory of every process.
app = load_app(has_commands=False)
