"""Resolves the relative dates of the data files in the local time zone."""

import re
from datetime import UTC, date, datetime, time, timedelta


def resolve_day(day_offset: int) -> date:
    return datetime.now().astimezone().date() + timedelta(days=day_offset)


def format_weekday(day_offset: int) -> str:
    return resolve_day(day_offset).strftime("%A")


def resolve_time(expression: str) -> datetime:
    """Return the instant of "-25m" (25 minutes ago) or "-1d 16:20" (yesterday at 16:20)."""
    if match := re.fullmatch(r"-(\d+)m", expression):
        return (datetime.now(UTC) - timedelta(minutes=int(match[1]))).astimezone()
    if match := re.fullmatch(r"([+-]\d+)d (\d\d:\d\d)", expression):
        return datetime.combine(resolve_day(int(match[1])), time.fromisoformat(match[2])).astimezone()
    raise ValueError(f'expression must have the form "-25m" or "-1d 16:20", not {expression!r}')
