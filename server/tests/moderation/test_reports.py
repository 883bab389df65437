from uuid import uuid4

from fanfold.catalog.models import ProductStatus
from fanfold.settings import RateLimitSettings
from tests.factories.catalog import create_product
from tests.support.abuse_reports import get_reports, post_abuse_report
from tests.support.allowed_actions import get_allowed_actions
from tests.support.database import record_queries
from tests.support.messages import send_message


def test_shop_report_has_bio_and_links(shop, fan_client, staff_client):
    shop.bio = "Official"
    shop.social_links = [{"type": "website", "url": "https://example.com/"}]

    post_abuse_report(fan_client, "shop", shop.id)

    assert get_reports(staff_client)[0]["text"] == "Official\nhttps://example.com/"


def test_product_report_allows_takedown_and_suspension(session, shop, fan_client, staff_client):
    post_abuse_report(fan_client, "product", create_product(session, shop).id)

    [report] = get_reports(staff_client)

    assert get_allowed_actions(report) == {"canDismiss", "canTakeDownProduct", "canSuspendShop"}


def test_report_keeps_content_of_deleted_product(
    session, shop, fan_client, creator_client, staff_client
):
    product_id = create_product(session, shop, title="Bootleg LP").id
    post_abuse_report(fan_client, "product", product_id)

    assert creator_client.delete(f"/products/{product_id}").status_code == 204
    assert get_reports(staff_client)[0]["title"] == "Bootleg LP"


def test_creator_message_is_reported_under_shop_name(
    fan_client, creator_client, staff_client, thread
):
    message = send_message(creator_client, thread.id, text="Pay me directly").json
    post_abuse_report(fan_client, "message", message["id"])

    [report] = get_reports(staff_client)

    assert (report["title"], report["text"]) == ("Message from Run With Me", "Pay me directly")


def test_fan_message_allows_no_action_against_shop(
    fan_client, creator_client, staff_client, thread
):
    post_abuse_report(creator_client, "message", send_message(fan_client, thread.id).json["id"])

    assert get_allowed_actions(get_reports(staff_client)[0]) == {"canDismiss"}


def test_reporting_message_of_other_thread_returns_404(fan_client, staff_client, thread):
    message_id = send_message(fan_client, thread.id).json["id"]

    assert post_abuse_report(staff_client, "message", message_id).status_code == 404


def test_reporting_draft_returns_404(session, shop, fan_client):
    draft = create_product(session, shop, status=ProductStatus.DRAFT)

    assert post_abuse_report(fan_client, "product", draft.id).status_code == 404


def test_reporting_own_shop_is_refused(shop, creator_client):
    response = post_abuse_report(creator_client, "shop", shop.id)

    assert response.json["message"] == "You can't report your own shop."


def test_repeated_report_updates_open_report(shop, fan_client, staff_client):
    post_abuse_report(fan_client, "shop", shop.id, details="First")
    post_abuse_report(fan_client, "shop", shop.id, details="Second")

    assert [report["details"] for report in get_reports(staff_client)] == ["Second"]


def test_reports_past_rate_limit_return_429(shop, fan_client, override_settings):
    override_settings(rate_limits=RateLimitSettings(abuse_reports="1/hour"))
    post_abuse_report(fan_client, "shop", shop.id)

    assert post_abuse_report(fan_client, "shop", shop.id).status_code == 429


def test_open_reports_are_paged_oldest_first(session, shop, fan_client, staff_client):
    for title in "ABC":
        post_abuse_report(fan_client, "product", create_product(session, shop, title=title).id)
    cursor = staff_client.get("/staff/abuse-reports?limit=1").json["nextCursor"]

    assert [report["title"] for report in get_reports(staff_client, cursor=cursor)] == ["B", "C"]


def test_dismissal_lowers_open_count(session, shop, fan_client, staff_client):
    post_abuse_report(fan_client, "shop", shop.id)
    post_abuse_report(fan_client, "product", create_product(session, shop).id)

    staff_client.post(f"/staff/abuse-reports/{get_reports(staff_client)[0]['id']}/dismiss")

    assert staff_client.get("/staff/abuse-reports").json["openCount"] == 1


def test_queue_runs_three_queries(session, shop, fan_client, staff_client):
    for _ in range(3):
        post_abuse_report(fan_client, "product", create_product(session, shop).id)

    with record_queries() as statements:
        get_reports(staff_client)

    assert len(statements) == 3


def test_dismissed_report_is_readable_by_id(shop, fan_client, staff_client):
    post_abuse_report(fan_client, "shop", shop.id)
    report_path = f"/staff/abuse-reports/{get_reports(staff_client)[0]['id']}"

    staff_client.post(f"{report_path}/dismiss")

    assert staff_client.get(report_path).json["status"] == "dismissed"


def test_reported_creator_cannot_read_report(shop, fan_client, creator_client, staff_client):
    post_abuse_report(fan_client, "shop", shop.id)
    [report] = get_reports(staff_client)

    assert creator_client.get(f"/staff/abuse-reports/{report['id']}").status_code == 403


def test_unknown_report_returns_404(staff_client):
    assert staff_client.get(f"/staff/abuse-reports/{uuid4()}").status_code == 404
