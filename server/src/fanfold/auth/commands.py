from collections.abc import Callable

import click
from flask.cli import AppGroup

from fanfold.auth.models import Role, User
from fanfold.auth.users import grant_role, revoke_role
from fanfold.core.database import create_session, select_for_update
from fanfold.core.live_updates import get_user_room, invalidate_resources

ROLE_CHOICE = click.Choice(Role, case_sensitive=False)

commands = AppGroup("users", help="Manage users' roles.")


@commands.command("grant-role")
@click.argument("email")
@click.argument("role", type=ROLE_CHOICE)
def grant_user_role(email: str, role: Role) -> None:
    """Give a role to the user who has the address EMAIL."""
    _change_role(email, role, grant_role)


@commands.command("revoke-role")
@click.argument("email")
@click.argument("role", type=ROLE_CHOICE)
def revoke_user_role(email: str, role: Role) -> None:
    """Remove a role from the user who has the address EMAIL, effective at once."""
    _change_role(email, role, revoke_role)


def _change_role(email: str, role: Role, apply_change: Callable[[User, Role], None]) -> None:
    with create_session() as session, session.begin():
        user = session.scalar(select_for_update(User).where(User.email == email.strip().lower()))
        if user is None:
            raise click.ClickException(f"no user has the email {email!r}; they must sign up first")
        apply_change(user, role)
        invalidate_resources(session, [get_user_room(user.id)], ["account"])
    click.echo(f"{user.email}: {', '.join(user.roles)}")
