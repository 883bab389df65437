import pytest


@pytest.fixture
def thread_path(shop, fan_client):
    thread = fan_client.post("/threads", json={"shopSlug": shop.slug}).json
    return f"/threads/{thread['id']}"


@pytest.fixture
def send_message(thread_path):
    def post_message(client, text="Hello"):
        return client.post(f"{thread_path}/messages", json={"clientMessageId": text, "text": text})

    return post_message
