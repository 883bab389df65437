def format_variant_name(product_title: str, variant_label: str) -> str:
    """Return a name such as "Sunrise Tee (M)". A product without options has no label."""
    return f"{product_title} ({variant_label})" if variant_label else product_title
