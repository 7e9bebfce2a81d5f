"""Request rate limits, counted in Redis so that they hold across processes."""

import hashlib
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from ipaddress import IPv6Network

from flask import Flask, current_app
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import parse
from redis import RedisError
from werkzeug.middleware.proxy_fix import ProxyFix

from kithmail.errors import RateLimitedError, WrongPasswordError
from kithmail.redis_client import REDIS_OPTIONS
from kithmail.settings import Settings

FAILURES_PER_CLIENT_AND_ACCOUNT = parse("10 per 15 minutes")
FAILURES_PER_CLIENT = parse("100 per 15 minutes")
# Above what one client can reach, so that a single client cannot lock another user's account.
FAILURES_PER_ACCOUNT = parse("100 per hour")
# Counts failures of any kind, because each makes the gateway connect to a host that the client names.
FAILED_GATEWAY_SESSIONS_PER_CLIENT = parse("120 per minute")
DISCOVERIES_PER_CLIENT = parse("30 per minute")
UNSUBSCRIPTIONS_PER_CLIENT = parse("60 per minute")
RELAYED_RECIPIENTS_PER_USER = parse("2000 per hour")
LOGIN_LIMIT_MESSAGE = "Too many failed sign-in attempts. Try again later."


def get_client_key() -> str:
    address = get_remote_address().removeprefix("::ffff:")
    try:
        # RFC 6177: one subscriber controls at least a /64.
        return str(IPv6Network((address, 64), strict=False))
    except ValueError:
        return address


limiter = Limiter(key_func=get_client_key)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS=REDIS_OPTIONS,
        RATELIMIT_KEY_PREFIX=settings.redis_prefix,
    )
    limiter.init_app(app)
    # A client can forge every X-Forwarded-For entry but those that the trusted proxies append.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=min(settings.trusted_proxy_count, 1)
    )


@contextmanager
def limit_failed_logins(account: str) -> Iterator[None]:
    """Count a `WrongPasswordError` of the block, and raise `RateLimitedError` after too many of them.

    `account` is a normalized identifier of the target account. Redis receives only its hash.
    """
    prefix = f"{current_app.config['RATELIMIT_KEY_PREFIX']}/login"
    client_key = get_client_key()
    account_hash = hashlib.sha256(account.encode()).hexdigest()
    counters = [
        (FAILURES_PER_CLIENT_AND_ACCOUNT, f"{prefix}/{client_key}/{account_hash}"),
        (FAILURES_PER_CLIENT, f"{prefix}/{client_key}"),
        (FAILURES_PER_ACCOUNT, f"{prefix}/{account_hash}"),
    ]

    def check_counters() -> None:
        if not all(limiter.limiter.test(limit, key) for limit, key in counters):
            raise RateLimitedError(LOGIN_LIMIT_MESSAGE)

    check_counters()
    # Concurrent attempts all pass the first check, so both outcomes are checked again before they are told.
    try:
        yield
    except WrongPasswordError:
        hit_results = [limiter.limiter.hit(limit, key) for limit, key in counters]
        if not all(hit_results):
            raise RateLimitedError(LOGIN_LIMIT_MESSAGE) from None
        raise
    check_counters()


def count_relayed_recipients(user_id: int, recipient_count: int) -> None:
    """Bound the spam that a stolen password can send. A Redis outage does not prevent sending."""
    key = f"{current_app.config['RATELIMIT_KEY_PREFIX']}/relay/{user_id}"
    with suppress(RedisError):
        # A refused message is not counted, because the app retries it.
        is_allowed = not recipient_count or (
            limiter.limiter.test(RELAYED_RECIPIENTS_PER_USER, key, cost=recipient_count)
            and limiter.limiter.hit(RELAYED_RECIPIENTS_PER_USER, key, cost=recipient_count)
        )
        if not is_allowed:
            raise RateLimitedError(f"The limit for external recipients is {RELAYED_RECIPIENTS_PER_USER}.")
