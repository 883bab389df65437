from tests.support.pdf import extract_pdf_text


def test_return_label_goes_to_the_warehouse(fan_client, order_return):
    text = extract_pdf_text(fan_client.get(f"/returns/{order_return.id}/label").data)

    assert "Lagerweg 8" in text


def test_return_label_names_no_person(fan_client, order_return):
    text = extract_pdf_text(fan_client.get(f"/returns/{order_return.id}/label").data)

    assert [word for word in ("Lindner", "Privatweg", "Mustermann") if word in text] == []


def test_only_the_buyer_gets_the_return_label(creator_client, order_return):
    assert creator_client.get(f"/returns/{order_return.id}/label").status_code == 404


def test_resolved_return_has_no_return_label(fan_client, staff_client, order_return):
    staff_client.post(f"/staff/returns/{order_return.id}/refund")

    assert fan_client.get(f"/returns/{order_return.id}/label").status_code == 409


def test_forwarding_label_goes_to_the_creator(staff_client, order_return):
    staff_client.post(f"/staff/returns/{order_return.id}/refund")

    response = staff_client.get(f"/staff/returns/{order_return.id}/forwarding-label")

    assert "Privatweg 3" in extract_pdf_text(response.data)


def test_open_return_has_no_forwarding_label(staff_client, order_return):
    assert staff_client.get(f"/staff/returns/{order_return.id}/forwarding-label").status_code == 409
