import pytest

from dev.environment import LocalEnvironment
from fanfold.settings import load_settings


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in LocalEnvironment().build_variables().items():
        monkeypatch.setenv(name, value)


def get_exit_message():
    with pytest.raises(SystemExit) as exit_info:
        load_settings()
    return str(exit_info.value)


def test_nested_variable_sets_a_nested_setting(monkeypatch):
    monkeypatch.setenv("SMTP__PORT", "2525")

    assert load_settings().smtp.port == 2525


def test_every_missing_variable_is_named(monkeypatch):
    monkeypatch.delenv("PUBLIC_URL")
    monkeypatch.delenv("SECRET_KEY")

    assert get_exit_message().splitlines() == [
        "Invalid environment variables:",
        "  PUBLIC_URL: Field required",
        "  SECRET_KEY: Field required",
    ]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "private"),
        ("ENCRYPTION_KEYS", '["private"]'),
        ("ENCRYPTION_KEYS", "private"),
        ("DATABASE_URL", "private"),
        ("SMTP__PORT", "private"),
        ("RATE_LIMITS__CODES", "private"),
        ("RATE_TABLE_DIRECTORY", "/private/missing"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    message = get_exit_message()

    assert name in message.upper()
    assert "private" not in message
