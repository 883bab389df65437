from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from subprocess import DEVNULL

import httpx
import pytest
from sqlalchemy import select

from dev.environment import LocalEnvironment
from dev.local_servers import LOOPBACK_HOST, find_free_port
from dev.processes import run_python_module, wait_until_ready
from fanfold.auth.tokens import create_tokens, start_auth_session
from fanfold.orders.models import EditionNumber, Order
from fanfold.settings import get_settings
from tests.factories.catalog import create_variant
from tests.factories.users import create_user
from tests.support.checkout import build_line, build_order_body

BUYER_COUNT = 300


@pytest.fixture
def gunicorn_client(session, tmp_path):
    """An HTTP client of two gunicorn processes on the test's database."""
    address = f"{LOOPBACK_HOST}:{find_free_port()}"
    environment = LocalEnvironment(
        database_url=get_settings().database_url,
        paypal_url=get_settings().paypal.api_url,
        data_directory=tmp_path,
    )
    # The stand-in shares this process with the buyers' threads, so it can be slow.
    variables = environment.build_variables() | {"PAYPAL__TIMEOUT_SECONDS": "120"}
    arguments = f"gunicorn --workers 2 --threads 4 --bind {address} fanfold.wsgi:app".split()
    limits = httpx.Limits(max_connections=BUYER_COUNT, max_keepalive_connections=0)
    with (
        run_python_module(arguments, variables, stdout=DEVNULL) as process,
        httpx.Client(base_url=f"http://{address}", timeout=120, limits=limits) as client,
    ):
        wait_until_ready(f"http://{address}", process)
        yield client


def buy_item(client, fake_paypal, body, access_token):
    """Return the payment's status, or the message of the refusal."""
    headers = {"Authorization": f"Bearer {access_token}", "Idempotency-Key": "key"}
    payment = client.post("/orders", json=body, headers=headers).json()
    if "message" in payment:
        return payment["message"]
    fake_paypal.orders.approve_order(payment["paypalOrderId"])
    confirmation = client.post(f"/orders/{payment['orderId']}/confirm", headers=headers)
    return confirmation.raise_for_status().json()["status"]


def test_edition_of_200_sells_exactly_200_units_to_300_buyers(
    session, shop, fake_paypal, gunicorn_client
):
    variant = create_variant(session, shop, stock=200, edition_size=200, purchase_limit=1)
    body = build_order_body(gunicorn_client, build_line(variant))
    access_tokens = [
        create_tokens(start_auth_session(session, create_user(session).id)).access_token
        for _ in range(BUYER_COUNT)
    ]
    session.commit()

    with ThreadPoolExecutor(BUYER_COUNT) as executor:
        results = executor.map(partial(buy_item, gunicorn_client, fake_paypal, body), access_tokens)

    assert Counter(results) == {"paid": 200, "Sold out": 100}
    assert Counter(session.scalars(select(Order.status))) == {"paid": 200}
    assert sorted(session.scalars(select(EditionNumber.number))) == list(range(1, 201))
