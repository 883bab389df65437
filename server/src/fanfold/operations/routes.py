from flask import Blueprint
from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.core.api import api_route

blueprint = Blueprint("operations", __name__)


@api_route(blueprint, "GET", "/health", authentication="none")
def check_health() -> None:
    """Respond while the process is running."""


@api_route(blueprint, "GET", "/ready", authentication="none")
def check_readiness(session: Session) -> None:
    """Return 503 while PostgreSQL is unreachable. The API works without Redis."""
    session.execute(select(1))
