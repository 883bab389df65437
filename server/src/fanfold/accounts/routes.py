from flask import Blueprint, Response, stream_with_context
from sqlalchemy.orm import Session

from fanfold.accounts.blockers import find_deletion_blockers
from fanfold.accounts.deletion import erase_account
from fanfold.accounts.export import build_account_export
from fanfold.accounts.export_stream import stream_account_export
from fanfold.accounts.schemas import DeletionBlockerList
from fanfold.auth.access import require_user
from fanfold.core.api import api_route
from fanfold.core.rate_limits import limit_per_user

blueprint = Blueprint("accounts", __name__)


@api_route(blueprint, "GET", "/me/export")
@limit_per_user(lambda limits: limits.account_exports)
def export_account(session: Session) -> Response:
    """Stream the personal data that is stored about the user, as JSON."""
    user_id = require_user(session).id
    chunks = stream_account_export(build_account_export(session, user_id), user_id)
    return Response(stream_with_context(chunks), mimetype="application/json")


@api_route(blueprint, "GET", "/me/deletion-blockers")
def list_deletion_blockers(session: Session) -> DeletionBlockerList:
    """List what must be settled before the account can be deleted."""
    return DeletionBlockerList(items=find_deletion_blockers(session, require_user(session).id))


@api_route(blueprint, "DELETE", "/me")
def delete_account(session: Session) -> None:
    """Erase the account and close its shop, or return 409 with the blocking reason."""
    erase_account(session, require_user(session).id)
