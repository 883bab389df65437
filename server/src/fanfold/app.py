"""The application factory."""

import importlib
import pkgutil
from types import ModuleType

import jwt
from flask import Flask
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

import fanfold
from fanfold.core.background import TaskSender, create_celery
from fanfold.core.database import create_database_engine
from fanfold.core.error_handlers import register_error_handlers, reject_nul_in_path
from fanfold.core.rate_limits import limiter
from fanfold.core.request_logging import configure_logging, register_request_logging
from fanfold.core.security_headers import add_security_headers
from fanfold.core.socket_emitter import SocketEmitter
from fanfold.integrations.services import Services, create_services
from fanfold.settings import Settings, load_settings

MAX_BODY_BYTES = 256 * 1024


def load_app(*, has_commands: bool = True) -> Flask:
    """Create the application of a process from its environment variables."""
    configure_logging()
    settings = load_settings()
    return create_app(settings, create_services(settings), has_commands=has_commands)


def create_app(settings: Settings, services: Services, *, has_commands: bool = True) -> Flask:
    app = Flask("fanfold")
    app.config.update(
        JWT_SECRET_KEY=jwt.Key.load(settings.secret_key.get_secret_value(), "HS256"),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"socket_connect_timeout": 1, "socket_timeout": 1},
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
    )
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented way to add middleware.
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    register_request_logging(app)
    register_error_handlers(app)
    app.before_request(reject_nul_in_path)
    app.after_request(add_security_headers)
    _register_packages(app)
    if has_commands:
        _register_commands(app)
    _register_extensions(app, settings, services)
    return app


def import_modules(name_suffix: str) -> list[ModuleType]:
    """Import every module of every package whose name ends with `name_suffix`."""
    modules = pkgutil.walk_packages(fanfold.__path__, prefix="fanfold.")
    return [importlib.import_module(name) for _, name, _ in modules if name.endswith(name_suffix)]


def _register_packages(app: Flask) -> None:
    # Models, tasks and handlers register themselves on import.
    for name_suffix in ("models", "tasks", "handlers"):
        import_modules(name_suffix)
    for module in import_modules("routes"):
        app.register_blueprint(module.blueprint)


def _register_commands(app: Flask) -> None:
    for module in import_modules("commands"):
        app.cli.add_command(module.commands)


def _register_extensions(app: Flask, settings: Settings, services: Services) -> None:
    celery = create_celery(app, settings)
    app.extensions.update(
        settings=settings,
        services=services,
        engine=create_database_engine(settings.database_url),
        celery=celery,
        task_sender=TaskSender(celery),
        socket_emitter=SocketEmitter(settings),
    )
    JWTManager(app)
    Mail(app)
    limiter.init_app(app)
