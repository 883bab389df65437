from flask import Response

DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}


def add_security_headers(response: Response) -> Response:
    """Add the strictest value of each header that the view has not set."""
    for name, value in DEFAULT_HEADERS.items():
        if name not in response.headers:
            response.headers.add(name, value)
    return response
