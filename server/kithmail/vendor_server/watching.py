"""Turns a user's Redis channel into change notices for as long as the session token is valid."""

import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from flask import current_app
from redis import RedisError
from redis.client import PubSub
from sqlalchemy.exc import SQLAlchemyError

from kithmail.errors import ServerUnreachableError
from kithmail.records.changes import ChangeNotice
from kithmail.redis_client import REDIS_TIMEOUT_SECONDS, get_redis
from kithmail.vendor_server.accounts.sessions import TokenClaims, authenticate_token, decode_claims
from kithmail.vendor_server.notices import build_channel_name

# Bounds how long a revoked session is watched when its "sessions" notice was lost.
REAUTHENTICATION_INTERVAL_SECONDS = 300


@contextmanager
def translate_outage() -> Iterator[None]:
    """Flask's error handlers, which do this for a request, do not apply to a socket."""
    try:
        yield
    except (RedisError, SQLAlchemyError) as error:
        raise ServerUnreachableError("PostgreSQL or Redis is unavailable.") from error


def subscribe_to_notices(user_id: int) -> PubSub:
    subscription: PubSub = get_redis().pubsub()
    with translate_outage():
        subscription.subscribe(build_channel_name(user_id))
        # Redis delivers only what is published after this confirmation.
        if subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS) is None:
            raise ServerUnreachableError("Redis did not confirm the subscription.")
    return subscription


def read_notices(subscription: PubSub, deadline: float) -> Iterator[ChangeNotice]:
    """Yield notices until the Unix time `deadline`, or until one of the user's sessions is revoked."""
    while (timeout := deadline - time.time()) > 0:
        with translate_outage():
            message = subscription.get_message(ignore_subscribe_messages=True, timeout=timeout)
        if message and message["data"] == b"sessions":
            return
        if message:
            yield ChangeNotice(message["data"].decode())


def relay_notices(
    subscription: PubSub, claims: TokenClaims, authenticate_session: Callable[[], TokenClaims]
) -> Iterator[ChangeNotice]:
    with subscription:
        while True:
            deadline = min(claims.expires_at.timestamp(), time.time() + REAUTHENTICATION_INTERVAL_SECONDS)
            yield from read_notices(subscription, deadline)
            authenticate_session()


def watch_changes(token: str) -> Iterator[ChangeNotice]:
    """The iterator needs no application context. It raises `InvalidTokenError` when the session ends."""
    create_app_context = current_app.app_context

    def authenticate_session() -> TokenClaims:
        with translate_outage(), create_app_context():
            return authenticate_token(token)

    # Subscribing first leaves no interval in which a revocation would be missed.
    subscription = subscribe_to_notices(decode_claims(token).user_id)
    return relay_notices(subscription, authenticate_session(), authenticate_session)
