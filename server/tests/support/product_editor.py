"""Sends the requests of the app's product editor."""

from tests.factories.catalog import create_image


def post_product(session, client, shop, **overrides):
    """Submit a new product that can be published."""
    body = build_product_body(create_image(session, shop.owner_id).id)
    return client.post("/products", json=body | overrides)


def build_product_body(image_id):
    return {
        "status": "published",
        "title": "Sunrise Tee",
        "description": "",
        "imageIds": [image_id],
        "priceMinor": 2500,
        "currency": "EUR",
        "tier": "basic",
        "variants": [{"label": "", "stock": 5}],
        "weightGrams": 200,
        "tariffCode": "610910",
        "originCountry": "PT",
    }


def load_form(client, product_id):
    """Return the values that the editor would send back unchanged."""
    product = client.get(f"/products/{product_id}").json
    return product | {
        "imageIds": [image["id"] for image in product["images"]],
        "variants": [item | {"loadedStock": item["stock"]} for item in product["variants"]],
    }


def submit_form(client, form, **changes):
    return client.put(f"/products/{form['id']}", json=form | changes)


def put_product(client, product_id, **changes):
    return submit_form(client, load_form(client, product_id), **changes)


def submit_stock(client, form, stock):
    """Submit `form` with a new stock for its only variant."""
    [variant] = form["variants"]
    return submit_form(client, form, variants=[variant | {"stock": stock}])
