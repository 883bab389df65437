"""Production entry point: `gunicorn fanfold.wsgi:app`."""

from fanfold.app import create_app
from fanfold.core.request_logging import configure_logging
from fanfold.integrations.services import create_services
from fanfold.settings import load_settings

configure_logging()
settings = load_settings()
app = create_app(settings, create_services(settings))
