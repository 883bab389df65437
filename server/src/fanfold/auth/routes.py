from flask import Blueprint
from sqlalchemy.orm import Session

from fanfold.auth.access import require_user
from fanfold.auth.email_codes import consume_email_code, issue_email_code
from fanfold.auth.models import CodePurpose, Role, User
from fanfold.auth.schemas import (
    Account,
    AddRoleRequest,
    RefreshTokenRequest,
    SignInRequest,
    SignInResponse,
    SignUpRequest,
    TokenPair,
    UpdateAccountRequest,
    VerifyCodeRequest,
)
from fanfold.auth.tokens import (
    create_tokens,
    revoke_all_auth_sessions,
    revoke_auth_session,
    rotate_tokens,
    start_auth_session,
)
from fanfold.auth.users import grant_role, lock_user, register_user
from fanfold.core.api import api_route
from fanfold.core.rate_limits import limit_per_ip_address

blueprint = Blueprint("auth", __name__)


@api_route(blueprint, "POST", "/auth/signup", authentication="none")
@limit_per_ip_address(lambda limits: limits.codes)
def sign_up(session: Session, json: SignUpRequest) -> None:
    """Email a code whose verification grants the role."""
    issue_email_code(session, json.email, CodePurpose.SIGN_IN, Role(json.role))


@api_route(blueprint, "POST", "/auth/login", authentication="none")
@limit_per_ip_address(lambda limits: limits.codes)
def sign_in(session: Session, json: SignInRequest) -> None:
    """Email a code, whether or not the account exists."""
    issue_email_code(session, json.email, CodePurpose.SIGN_IN)


@api_route(blueprint, "POST", "/auth/verify", authentication="none")
@limit_per_ip_address(lambda limits: limits.codes)
def verify_code(session: Session, json: VerifyCodeRequest) -> SignInResponse:
    """Exchange a code for tokens, creating the account on first use."""
    email_code = consume_email_code(session, json.email, CodePurpose.SIGN_IN, json.code)
    user = register_user(session, json.email, email_code.requested_role)
    tokens = create_tokens(start_auth_session(session, user.id))
    return SignInResponse(tokens=tokens, account=Account.model_validate(user))


@api_route(blueprint, "POST", "/auth/refresh", authentication="none")
def refresh_tokens(session: Session, json: RefreshTokenRequest) -> TokenPair:
    """Exchange a refresh token for a new pair."""
    return rotate_tokens(session, json.refresh_token)


@api_route(blueprint, "POST", "/auth/logout", authentication="none")
def sign_out(session: Session, json: RefreshTokenRequest) -> None:
    """Revoke the tokens of one device."""
    revoke_auth_session(session, json.refresh_token)


@api_route(blueprint, "DELETE", "/me/sessions")
def sign_out_everywhere(session: Session) -> None:
    """Revoke the tokens of every device."""
    revoke_all_auth_sessions(session, require_user(session).id)


@api_route(blueprint, "GET", "/me")
def get_account(session: Session) -> Account:
    """Return the signed-in user's account."""
    return Account.model_validate(session.get_one(User, require_user(session).id))


@api_route(blueprint, "PATCH", "/me")
def update_account(session: Session, json: UpdateAccountRequest) -> Account:
    """Change the display name."""
    user = lock_user(session, require_user(session).id)
    user.display_name = json.display_name
    return Account.model_validate(user)


@api_route(blueprint, "POST", "/me/roles")
def add_role(session: Session, json: AddRoleRequest) -> Account:
    """Add the creator or the fan role."""
    user = lock_user(session, require_user(session).id)
    grant_role(user, Role(json.role))
    return Account.model_validate(user)
