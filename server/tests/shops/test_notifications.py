from fanfold.integrations.mail.email import Email
from fanfold.shops.notifications import send_creator_email
from tests.factories.shops import create_shop
from tests.factories.users import create_user


def test_creator_email_goes_to_the_shop_owner(session, inbox):
    shop = create_shop(session, owner=create_user(session, email="maya@example.com"))

    send_creator_email(session, shop.id, Email(subject="Kit sent", heading="Kit", paragraphs=[]))

    assert [email.subject for email in inbox.get_emails("maya@example.com")] == ["Kit sent"]
