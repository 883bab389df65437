"""Keeps .env.example and docs/deployment.md complete."""

import re
import shlex
from pathlib import Path
from typing import get_args

import pytest
from cryptography.fernet import Fernet
from pydantic import BaseModel

from fanfold.settings import Settings, load_settings

SERVER_DIRECTORY = Path(__file__).parents[2]
EXAMPLE_TEXT = (SERVER_DIRECTORY / ".env.example").read_text(encoding="utf-8")
REQUIRED_VARIABLES = dict(re.findall(r"^([A-Z\d_]+)=(.*)", EXAMPLE_TEXT, re.MULTILINE))
OPTIONAL_VARIABLES = dict(re.findall(r"^# ([A-Z\d_]+)=(.*)", EXAMPLE_TEXT, re.MULTILINE))
SECRET_VARIABLES = {
    "SECRET_KEY": "s" * 32,
    "ENCRYPTION_KEYS": shlex.quote(f'["{Fernet.generate_key().decode()}"]'),
    "PAYPAL__CLIENT_ID": "client",
    "PAYPAL__CLIENT_SECRET": "secret",
    "PAYPAL__WEBHOOK_ID": "webhook",
}


def list_variable_names(model, prefix=""):
    for name, field in model.model_fields.items():
        # An optional section is annotated as `Section | None`.
        field_type, *_ = get_args(field.annotation) or [field.annotation]
        if isinstance(field_type, type) and issubclass(field_type, BaseModel):
            yield from list_variable_names(field_type, f"{prefix}{name}__")
        else:
            yield f"{prefix}{name}".upper()


def set_variables(monkeypatch, variables):
    for name, quoted_value in variables.items():
        [value] = shlex.split(quoted_value) or [""]
        monkeypatch.setenv(name, value)


def test_example_lists_every_setting():
    assert set(REQUIRED_VARIABLES | OPTIONAL_VARIABLES) == set(list_variable_names(Settings))


def test_unedited_example_is_refused_for_each_missing_secret(monkeypatch):
    set_variables(monkeypatch, REQUIRED_VARIABLES)

    with pytest.raises(SystemExit) as exit_info:
        load_settings()

    assert set(re.findall(r"  (\w+):", str(exit_info.value))) == set(SECRET_VARIABLES)


def test_example_shows_the_actual_defaults(monkeypatch):
    set_variables(monkeypatch, REQUIRED_VARIABLES | SECRET_VARIABLES)
    default_settings = load_settings()

    set_variables(monkeypatch, {name: value for name, value in OPTIONAL_VARIABLES.items() if value})

    assert load_settings().model_dump() == default_settings.model_dump()


def test_guide_lists_every_operator_command(app):
    guide = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text(encoding="utf-8")

    commands = [
        f"fanfold {group.name} {name}"
        for group in app.cli.commands.values()
        for name in group.commands
    ]

    assert [command for command in commands if command not in guide] == []
