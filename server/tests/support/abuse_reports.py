def post_abuse_report(client, target_type, target_id, **overrides):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "scam"}
    return client.post("/abuse-reports", json=body | overrides)


def get_reports(staff_client, **query):
    return staff_client.get("/staff/abuse-reports", query_string=query).json["items"]
