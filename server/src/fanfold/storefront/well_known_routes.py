"""The files with which iOS and Android verify that the app may open this domain's links."""

from flask import Blueprint, Response, jsonify

from fanfold.core.errors import NotFoundError
from fanfold.settings import get_settings

APPLICATION_ID = "com.fanfold.app"
# Android takes the same paths from the app's intent filters.
APP_PATH_PATTERNS = ["/s/*", "/open/*"]

blueprint = Blueprint("well_known", __name__, url_prefix="/.well-known")


@blueprint.get("/apple-app-site-association")
def get_apple_site_association() -> Response:
    team_id = get_settings().links.apple_team_id
    if not team_id:
        raise NotFoundError("LINKS__APPLE_TEAM_ID is not set.")
    details = {
        "appIDs": [f"{team_id}.{APPLICATION_ID}"],
        "components": [{"/": pattern} for pattern in APP_PATH_PATTERNS],
    }
    return jsonify({"applinks": {"details": [details]}})


@blueprint.get("/assetlinks.json")
def get_android_asset_links() -> Response:
    fingerprints = get_settings().links.android_certificate_fingerprints
    if not fingerprints:
        raise NotFoundError("LINKS__ANDROID_CERTIFICATE_FINGERPRINTS is not set.")
    target = {
        "namespace": "android_app",
        "package_name": APPLICATION_ID,
        "sha256_cert_fingerprints": fingerprints,
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
