import pytest
from cryptography.fernet import Fernet, InvalidToken
from pydantic import SecretStr
from sqlalchemy import select, text

from fanfold.settings import get_settings
from fanfold.shops.models import Shop
from tests.factories.addresses import build_address
from tests.factories.shops import create_shop

OTHER_KEY = SecretStr(Fernet.generate_key().decode())


def test_value_round_trips(session):
    address = build_address(name="Łukasz 王")

    create_shop(session, return_address=address)

    assert session.scalar(select(Shop.return_address)) == address


def test_database_holds_no_plaintext(session):
    create_shop(session, return_address=build_address(line1="Privatweg 3"))

    assert b"Privatweg" not in session.scalar(text("SELECT return_address FROM shops"))


def test_second_key_still_decrypts(shop, override_settings):
    override_settings(encryption_keys=(OTHER_KEY, *get_settings().encryption_keys))

    assert shop.return_address.country == "DE"


def test_unrelated_key_does_not_decrypt(session, shop, override_settings):
    override_settings(encryption_keys=(OTHER_KEY,))

    with pytest.raises(InvalidToken):
        session.scalar(select(Shop.return_address))
