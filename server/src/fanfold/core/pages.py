"""HTML responses. Their templates extend `templates/base.html`."""

import secrets
from collections.abc import Mapping
from http import HTTPStatus

from flask import Response, render_template

from fanfold.settings import get_settings


def render_page(
    template_name: str,
    *,
    status: int = HTTPStatus.OK,
    csp_sources: Mapping[str, str] | None = None,
    **context: object,
) -> Response:
    """Render a template, which also receives `csp_nonce` and the `links` settings.

    `csp_sources` maps a Content-Security-Policy directive to its additional sources.
    """
    nonce = secrets.token_urlsafe(16)
    html = render_template(template_name, csp_nonce=nonce, links=get_settings().links, **context)
    policy = _build_content_security_policy(nonce, csp_sources or {})
    return Response(html, status, {"Content-Security-Policy": policy})


def _build_content_security_policy(nonce: str, additional_sources: Mapping[str, str]) -> str:
    sources_by_directive: dict[str, list[str]] = {
        "default-src": [],
        "base-uri": [],
        "frame-ancestors": [],
        "form-action": ["'self'"],
        "img-src": ["'self'", get_settings().public_url],
        "script-src": [f"'nonce-{nonce}'"],
        "style-src": [f"'nonce-{nonce}'"],
    }
    for directive, sources in additional_sources.items():
        sources_by_directive.setdefault(directive, []).append(sources)
    return "; ".join(
        " ".join([directive, *(sources or ["'none'"])])
        for directive, sources in sources_by_directive.items()
    )
