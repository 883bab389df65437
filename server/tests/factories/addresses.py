from fanfold.core.addresses import Address


def build_address(**overrides):
    defaults = {
        "name": "Erika Mustermann",
        "line1": "Beispielstraße 12",
        "line2": "",
        "city": "Berlin",
        "region": "",
        "postal_code": "10115",
        "country": "DE",
    }
    return Address(**defaults | overrides)
