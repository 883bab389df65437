"""Installs the wheel in a new virtual environment outside the checkout, and completes a sale."""

import subprocess
import sys
import venv
import zipfile
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import pytest
from sqlalchemy import exists, select

from dev.databases import create_temporary_database
from fanfold.core.outbox import OutboxMessage
from fanfold.orders.models import Order
from fanfold.settings import get_settings
from tests.factories.orders import TRACKING_NUMBER
from tests.support.checkout import build_order_body, post_order
from tests.support.email_codes import get_latest_code
from tests.support.images import build_image_file
from tests.support.pdf import extract_pdf_text
from tests.support.product_editor import build_product_body
from tests.support.shop_setup import put_shop
from tests.support.sockets import CONNECT, open_socket
from tests.support.waiting import wait_until
from tests.system.cluster import Cluster

SERVER_DIRECTORY = Path(__file__).parents[2]


@dataclass(frozen=True)
class Sale:
    order_id: str
    fan_client: httpx.Client
    # The resources of the first event on the creator's socket.
    invalidated_resources: list[str]


def run_tool(*command):
    return subprocess.check_output(command, cwd=SERVER_DIRECTORY)


def drop_all_tables(database_url):
    statement = "DROP SCHEMA public CASCADE; CREATE SCHEMA public"
    run_tool("psql", "--quiet", "--command", statement, database_url)


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    run_tool("poetry", "build", "--format", "wheel", "--output", output_directory)
    [path] = output_directory.iterdir()
    return path


@pytest.fixture(scope="module")
def installation_directory(wheel_path):
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        venv.create(directory, with_pip=True)
        # The constraints select the locked versions. The wheel alone decides what is installed.
        constraints = directory / "constraints.txt"
        constraints.write_bytes(
            run_tool(sys.executable, "-m", "pip", "freeze", "--exclude-editable")
        )
        run_tool(directory / "bin/pip", "install", "--constraint", constraints, wheel_path)
        yield directory


@pytest.fixture(scope="module")
def cluster(session, inbox, installation_directory, tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    with Cluster(installation_directory / "bin", directory, inbox.port) as cluster:
        drop_all_tables(get_settings().database_url)
        cluster.run_command("fanfold db upgrade").check_returncode()
        yield cluster


@pytest.fixture(scope="module")
def sale(session, cluster, inbox, fake_paypal):
    """A shipped order. Its creator and its buyer each use an API process of their own."""
    cluster.start_redis()
    cluster.start_worker("first")
    cluster.start_worker("second")
    cluster.start_scheduler()
    socket_url = cluster.start_socket_server()
    creator_client = sign_up_user_on_new_process(cluster, inbox, "creator")
    fan_client = sign_up_user_on_new_process(cluster, inbox, "fan")
    line = {"variantId": publish_product(creator_client)["variants"][0]["id"], "quantity": 1}

    with open_client_socket(socket_url, creator_client) as creator_socket:
        payment = post_order(fan_client, build_order_body(fan_client, line)).json()
        fake_paypal.orders.approve_order(payment["paypalOrderId"])
        fan_client.post(f"/orders/{payment['orderId']}/confirm").raise_for_status()
        invalidated_resources = creator_socket.receive_resources()
    tracking = {"carrier": "dhl", "trackingNumber": TRACKING_NUMBER}
    creator_client.patch(f"/orders/{payment['orderId']}/ship", json=tracking).raise_for_status()
    wait_until(lambda: session.scalar(select(~exists(OutboxMessage))))
    return Sale(payment["orderId"], fan_client, invalidated_resources)


def sign_up_user_on_new_process(cluster, inbox, role):
    api_url, _process = cluster.start_api(process_count=1)
    client = cluster.open_client(api_url)
    email = f"{role}@example.com"
    client.post("/auth/signup", json={"email": email, "role": role}).raise_for_status()
    wait_until(lambda: inbox.get_emails(email))
    body = {"email": email, "code": get_latest_code(inbox, email)}
    tokens = client.post("/auth/verify", json=body).raise_for_status().json()["tokens"]
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    return client


def publish_product(client):
    put_shop(client, "run-with-me").raise_for_status()
    image = client.post("/media", files={"file": build_image_file()}).raise_for_status().json()
    return client.post("/products", json=build_product_body(image["id"])).raise_for_status().json()


@contextmanager
def open_client_socket(socket_url, client):
    access_token = client.headers["Authorization"].removeprefix("Bearer ")
    with open_socket(socket_url, {"token": access_token}) as socket_client:
        assert socket_client.receive_packet()[0] == CONNECT
        yield socket_client


def test_wheel_contains_only_the_package(wheel_path):
    with zipfile.ZipFile(wheel_path) as wheel:
        top_level_names = {name.split("/")[0] for name in wheel.namelist()}

    assert {name for name in top_level_names if not name.endswith(".dist-info")} == {"fanfold"}


def test_buyer_sees_the_shipment_recorded_by_the_other_api_process(sale):
    assert sale.fan_client.get(f"/orders/{sale.order_id}").json()["status"] == "shipped"


def test_socket_process_notifies_the_creator(sale):
    assert "orders" in sale.invalidated_resources


def test_worker_renders_the_invoice(sale):
    [invoice] = sale.fan_client.get(f"/orders/{sale.order_id}/invoices").json()["items"]

    response = sale.fan_client.get(f"/invoices/{invoice['id']}/pdf")

    assert "Erika Mustermann" in extract_pdf_text(response.content)


@pytest.mark.usefixtures("sale")
def test_worker_emails_the_invoice(session, inbox):
    subjects = [email.subject for email in inbox.get_emails("fan@example.com")]

    assert subjects.count(f"Your invoice for order #{session.scalar(select(Order.number))}") == 1


@pytest.mark.parametrize("path", ["/s/run-with-me", "/static/card.js", "/health"])
def test_page_is_served(sale, path):
    assert sale.fan_client.get(path).is_success


@pytest.fixture(scope="module")
def restored_database_url(sale, tmp_path_factory):
    dump_path = tmp_path_factory.mktemp("backup") / "fanfold.dump"
    run_tool("pg_dump", "--format=custom", "--file", dump_path, get_settings().database_url)
    with create_temporary_database() as database_url:
        drop_all_tables(database_url)
        run_tool("pg_restore", "--no-owner", "--exit-on-error", "--dbname", database_url, dump_path)
        yield database_url


def test_restored_database_has_the_sale(restored_database_url):
    output = run_tool(
        "psql", "-At", "--command", "SELECT status FROM orders", restored_database_url
    )

    assert output == b"shipped\n"


def test_restored_database_passes_ledger_verification(cluster, restored_database_url):
    result = cluster.run_command("fanfold ledger verify", DATABASE_URL=restored_database_url)

    assert result.stdout == "No differences.\n"
