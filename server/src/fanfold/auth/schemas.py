import re
import unicodedata
from typing import Annotated, Literal
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from fanfold.auth.models import Role
from fanfold.core.schemas import SINGLE_LINE, RequestSchema, Schema


def parse_email_address(text: str) -> str:
    try:
        address = validate_email(text, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like you@example.com.") from error
    # Flask-Mail encodes a Unicode domain by IDNA 2003, which turns "straße" into "strasse".
    return f"{address.local_part}@{address.ascii_domain}".lower()


def parse_email_code(text: str) -> str:
    code = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", text))
    if not re.fullmatch(r"[0-9]{6}", code):
        raise ValueError("Enter the 6 digits from the email.")
    return code


EmailAddress = Annotated[str, Field(max_length=254), AfterValidator(parse_email_address)]
EmailCodeText = Annotated[str, Field(max_length=20), AfterValidator(parse_email_code)]


class SignUpRequest(RequestSchema):
    email: EmailAddress
    role: Literal["creator", "fan"]


class SignInRequest(RequestSchema):
    email: EmailAddress


class VerifyCodeRequest(RequestSchema):
    email: EmailAddress
    code: EmailCodeText


class RefreshTokenRequest(RequestSchema):
    refresh_token: Annotated[str, Field(max_length=2000)]


class UpdateAccountRequest(RequestSchema):
    display_name: Annotated[str, Field(min_length=1, max_length=50), SINGLE_LINE]


class AddRoleRequest(RequestSchema):
    role: Literal["creator", "fan"]


class Account(Schema):
    """The signed-in user's own account."""

    id: UUID
    email: str
    display_name: str
    roles: list[Role]


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class SignInResponse(Schema):
    tokens: TokenPair
    account: Account
