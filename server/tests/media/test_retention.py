from datetime import timedelta

import pytest
from sqlalchemy import update

from fanfold.accounts.image_tasks import erase_unused_images
from fanfold.catalog.models import Product
from fanfold.core.clock import get_current_time
from fanfold.core.database import create_session
from fanfold.integrations.services import get_services
from fanfold.media.service import build_image_key, require_own_images, store_image
from fanfold.media.urls import ImageSize
from tests.factories.catalog import create_image, create_product, create_variant
from tests.factories.orders import create_pending_order
from tests.support.abuse_reports import post_abuse_report
from tests.support.background import run_outbox, run_task
from tests.support.images import build_image_file


@pytest.fixture
def image_id(session, shop):
    return store_image(session, shop.owner_id, build_image_file())


@pytest.fixture
def product(session, shop, image_id):
    return create_product(session, shop, image_ids=[image_id])


@pytest.fixture
def erase_images_after(session, time_machine):
    def run_erasure(**duration):
        time_machine.shift(timedelta(**duration))
        run_task(session, erase_unused_images)
        run_outbox(session)

    time_machine.move_to("2027-03-01T10:00Z")
    return run_erasure


def fetch_image_status(client, image_id):
    return client.get(f"/media/{image_id}/full.jpg").status_code


def replace_product_images(session, shop):
    session.execute(update(Product).values(image_ids=[create_image(session, shop.owner_id).id]))


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 200), (25, 404)])
def test_unattached_image_is_kept_for_a_day(
    erase_images_after, guest_client, image_id, hours, expected_status
):
    erase_images_after(hours=hours)

    assert fetch_image_status(guest_client, image_id) == expected_status


@pytest.mark.parametrize("size", ImageSize)
def test_files_of_an_unused_image_are_deleted(erase_images_after, image_id, size):
    erase_images_after(days=2)

    with pytest.raises(FileNotFoundError):
        get_services().file_store.read_file(build_image_key(image_id, size))


def test_product_image_is_kept(erase_images_after, guest_client, product, image_id):
    erase_images_after(days=2)

    assert fetch_image_status(guest_client, image_id) == 200


@pytest.mark.parametrize("attribute", ["avatar_image_id", "banner_image_id"])
def test_shop_image_is_kept(erase_images_after, guest_client, shop, image_id, attribute):
    setattr(shop, attribute, image_id)

    erase_images_after(days=2)

    assert fetch_image_status(guest_client, image_id) == 200


def test_detached_image_is_erased(
    erase_images_after, session, guest_client, shop, product, image_id
):
    replace_product_images(session, shop)

    erase_images_after(days=2)

    assert fetch_image_status(guest_client, image_id) == 404


@pytest.mark.parametrize(("days", "expected_status"), [(179, 200), (181, 404)])
def test_detached_image_of_an_order_is_kept_for_180_days(
    erase_images_after, session, guest_client, shop, image_id, days, expected_status
):
    create_pending_order(session, create_variant(session, shop, image_ids=[image_id]))
    replace_product_images(session, shop)

    erase_images_after(days=days)

    assert fetch_image_status(guest_client, image_id) == expected_status


def test_detached_image_of_an_open_report_is_kept(
    erase_images_after, session, fan_client, shop, product, image_id
):
    post_abuse_report(fan_client, "product", product.id)
    replace_product_images(session, shop)

    erase_images_after(days=2)

    assert fetch_image_status(fan_client, image_id) == 200


def test_image_that_is_being_attached_is_kept(session, guest_client, shop, image_id, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=2))
    require_own_images(session, shop.owner_id, [image_id], "imageIds")

    with create_session() as task_session:
        erase_unused_images(task_session)

    assert fetch_image_status(guest_client, image_id) == 200


def test_takedown_hides_the_product_images(staff_client, guest_client, product, image_id):
    staff_client.put(f"/staff/products/{product.id}/takedown", json={"reason": "Counterfeit"})

    assert fetch_image_status(guest_client, image_id) == 404


def test_reverted_takedown_restores_the_images(staff_client, guest_client, product, image_id):
    staff_client.put(f"/staff/products/{product.id}/takedown", json={"reason": "Counterfeit"})

    staff_client.delete(f"/staff/products/{product.id}/takedown")

    assert fetch_image_status(guest_client, image_id) == 200
