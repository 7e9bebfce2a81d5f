"""Tells every server process about a user's committed changes, through one Redis channel per user."""

import logging
from collections.abc import Iterable
from typing import Literal

from redis import RedisError

from kithmail.database import db
from kithmail.redis_client import build_redis_name, get_redis

NoticeTopic = Literal["mail", "collections", "sessions"]

logger = logging.getLogger(__name__)


def build_channel_name(user_id: int) -> str:
    return build_redis_name(f"notices:{user_id}")


def commit_and_notify(user_ids: Iterable[int], topic: NoticeTopic) -> None:
    channel_names = {build_channel_name(user_id) for user_id in user_ids}
    db.session.commit()
    try:
        for channel_name in channel_names:
            get_redis().publish(channel_name, topic)
    except RedisError:
        # The change is committed, so an error response would make the caller repeat it.
        logger.warning("Redis is unreachable; clients receive the %s change at their next sync.", topic)
