"""Links from a shop to the creator's profiles elsewhere."""

import re
import unicodedata
from dataclasses import dataclass
from enum import StrEnum, auto
from urllib.parse import urlencode, urlsplit

from pydantic import HttpUrl, ValidationError

from fanfold.core.schemas import Schema

HANDLE_PATTERN = re.compile(r"@?([\w.-]*\w[\w.-]*)")
# The query parameters that identify a YouTube video or playlist.
CONTENT_PARAMETERS = ("v", "list")


class SocialLinkType(StrEnum):
    INSTAGRAM = auto()
    TIKTOK = auto()
    YOUTUBE = auto()
    X = auto()
    TWITCH = auto()
    DISCORD = auto()
    WEBSITE = auto()


class SocialLink(Schema):
    type: SocialLinkType
    url: str


@dataclass(frozen=True)
class SocialNetwork:
    name: str
    profile_url_prefix: str
    domains: tuple[str, ...]

    def has_host(self, host: str) -> bool:
        return any(f".{host.lower()}".endswith(f".{domain}") for domain in self.domains)


NETWORK_BY_LINK_TYPE = {
    SocialLinkType.INSTAGRAM: SocialNetwork(
        "Instagram", "https://www.instagram.com/", ("instagram.com",)
    ),
    SocialLinkType.TIKTOK: SocialNetwork("TikTok", "https://www.tiktok.com/@", ("tiktok.com",)),
    SocialLinkType.YOUTUBE: SocialNetwork(
        "YouTube", "https://www.youtube.com/@", ("youtube.com", "youtu.be")
    ),
    SocialLinkType.X: SocialNetwork("X", "https://x.com/", ("x.com", "twitter.com")),
    SocialLinkType.TWITCH: SocialNetwork("Twitch", "https://www.twitch.tv/", ("twitch.tv",)),
    SocialLinkType.DISCORD: SocialNetwork(
        "Discord", "https://discord.gg/", ("discord.gg", "discord.com")
    ),
}


def get_social_link_label(link_type: SocialLinkType) -> str:
    network = NETWORK_BY_LINK_TYPE.get(link_type)
    return network.name if network else "Website"


def parse_social_url(link_type: SocialLinkType, text: str) -> str:
    """Return the https URL for a handle or a link, or raise ValueError with text for the user."""
    network = NETWORK_BY_LINK_TYPE.get(link_type)
    if network is None:
        return str(_parse_https_url(text))
    handle_match = HANDLE_PATTERN.fullmatch(unicodedata.normalize("NFKC", text))
    if handle_match and not network.has_host(text):
        text = network.profile_url_prefix + handle_match[1]
    url = _parse_https_url(text)
    # Fans see only the network's name, so the link must lead there.
    if not network.has_host(url.host or ""):
        raise ValueError(f"Enter your {network.name} handle or a link to {network.domains[0]}.")
    return _remove_tracking_parameters(url)


def _remove_tracking_parameters(url: HttpUrl) -> str:
    """Drop parameters such as `igsh`, which identify the account that copied the link."""
    query = urlencode([pair for pair in url.query_params() if pair[0] in CONTENT_PARAMETERS])
    return urlsplit(str(url))._replace(query=query).geturl()


def _parse_https_url(text: str) -> HttpUrl:
    try:
        url = HttpUrl(text if "://" in text else f"https://{text}")
    except ValidationError as error:
        raise ValueError("This isn't a valid handle or link.") from error
    if url.scheme != "https" or url.username or url.password or "." not in (url.host or ""):
        raise ValueError("Enter a link like https://example.com.")
    return url
