from fanfold.settings import get_settings


def build_app_link(path: str) -> str:
    """Return an https link to the app's screen at `path`. Mail clients drop custom schemes."""
    return f"{get_settings().public_url}/open/{path}"
