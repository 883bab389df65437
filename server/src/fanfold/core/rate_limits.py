"""Route decorators, placed below `api_route`, that return 429 past a configured limit."""

from collections.abc import Callable

from flask_jwt_extended import get_jwt_identity
from flask_limiter import Limiter, RouteLimit
from flask_limiter.util import get_remote_address

from fanfold.settings import RateLimitSettings, get_settings

LimitSelector = Callable[[RateLimitSettings], str]

# Without Redis, each process counts in memory. Only the first request that sees the outage switches
# to memory, so `swallow_errors` lets the requests that fail concurrently with it pass.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True, swallow_errors=True)


def limit_per_ip_address(select_limit: LimitSelector) -> RouteLimit:
    return limiter.limit(lambda: select_limit(get_settings().rate_limits))


def limit_per_user(select_limit: LimitSelector) -> RouteLimit:
    return limiter.limit(
        lambda: select_limit(get_settings().rate_limits), key_func=get_jwt_identity
    )
