def get_allowed_actions(body):
    """Return the names of a response body's `canX` flags that are true."""
    return {name for name, is_allowed in body.items() if name.startswith("can") and is_allowed}
