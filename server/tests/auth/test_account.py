from fanfold.auth.models import Role
from tests.factories.users import create_user
from tests.support.commands import run_command


def test_display_name_is_saved_on_one_line(fan_client):
    fan_client.patch("/me", json={"displayName": " Sam\n Rivera "})

    assert fan_client.get("/me").json["displayName"] == "Sam Rivera"


def test_fan_can_add_creator_role(fan_client):
    response = fan_client.post("/me/roles", json={"role": "creator"})

    assert response.json["roles"] == ["creator", "fan"]


def test_user_cannot_add_staff_role(fan_client):
    assert fan_client.post("/me/roles", json={"role": "staff"}).status_code == 422


def test_grant_role_command_ignores_email_case(session):
    user = create_user(session, email="sam@example.com")

    run_command(session, "users", "grant-role", "Sam@Example.com", "staff")

    assert user.roles == [Role.FAN, Role.STAFF]


def test_revoke_role_command_applies_to_existing_tokens(session, staff_client):
    email = staff_client.get("/me").json["email"]

    run_command(session, "users", "revoke-role", email, "staff")

    assert staff_client.get("/me").json["roles"] == ["fan"]


def test_grant_role_command_names_unknown_email(session):
    result = run_command(session, "users", "grant-role", "nobody@example.com", "staff")

    assert "no user has the email 'nobody@example.com'" in result.stderr
