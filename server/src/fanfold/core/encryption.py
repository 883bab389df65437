"""Keyed hashes, and column types that are encrypted in the database."""

import hmac
from functools import cache
from typing import Generic, TypeVar

from cryptography.fernet import Fernet, MultiFernet
from pydantic import SecretStr, TypeAdapter
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from fanfold.settings import get_settings

T = TypeVar("T")


def calculate_keyed_hash(text: str) -> str:
    """Return the HMAC of `text` under the secret key. Start `text` with the name of its purpose."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()


def get_cipher() -> MultiFernet:
    return _create_cipher(get_settings().encryption_keys)


@cache
def _create_cipher(keys: tuple[SecretStr, ...]) -> MultiFernet:
    return MultiFernet([Fernet(key.get_secret_value()) for key in keys])


class Encrypted(TypeDecorator[T], Generic[T]):
    """Stores a value of `value_type`, such as `str` or a Pydantic model, as encrypted JSON."""

    impl = LargeBinary
    cache_ok = True

    def __init__(self, value_type: type[T]) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter = TypeAdapter(value_type)

    def process_bind_param(self, value: T | None, dialect: Dialect) -> bytes | None:
        return None if value is None else get_cipher().encrypt(self._adapter.dump_json(value))

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> T | None:
        return None if value is None else self._adapter.validate_json(get_cipher().decrypt(value))
