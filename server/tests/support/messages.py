def send_message(client, thread_id, **overrides):
    body = {"clientMessageId": "first", "text": "Is M in stock?"} | overrides
    return client.post(f"/threads/{thread_id}/messages", json=body)
