"""Runs the lookups of automatic setup concurrently and combines their results."""

import time
from concurrent.futures import Future, ThreadPoolExecutor
from dataclasses import replace

from kithmail.errors import ApiError
from kithmail.gateway.autoconfig.lookups import list_guess_lookups, list_published_lookups
from kithmail.gateway.autoconfig.providers import PROVIDERS_BY_DOMAIN, find_provider_by_host
from kithmail.gateway.autoconfig.templates import parse_address
from kithmail.gateway.network import OutboundNetwork
from kithmail.records.autoconfig import DiscoveredSettings

# Leaves half a second of the five-second budget for the response to reach the app.
DISCOVERY_TIMEOUT_SECONDS = 4.5


def combine_results(futures: list[Future[DiscoveredSettings | None]], deadline: float) -> DiscoveredSettings:
    """Take each server from the first of `futures` that finds it before the monotonic time `deadline`."""
    combined = DiscoveredSettings(imap=None, smtp=None, source=None, provider=None)
    for future in futures:
        try:
            result = future.result(timeout=max(0, deadline - time.monotonic()))
        except (ApiError, TimeoutError):
            continue
        if result:
            combined = DiscoveredSettings(
                imap=combined.imap or result.imap,
                smtp=combined.smtp or result.smtp,
                source=combined.source or result.source,
                provider=combined.provider if combined.imap else result.provider,
            )
        if combined.imap and combined.smtp:
            break
    return combined


def discover_settings(network: OutboundNetwork, email: str) -> DiscoveredSettings:
    deadline = time.monotonic() + DISCOVERY_TIMEOUT_SECONDS
    address = parse_address(email)
    if provider := PROVIDERS_BY_DOMAIN.get(address.domain):
        return provider.build_settings(address)

    lookups = [*list_published_lookups(network, address), *list_guess_lookups(network, address)]
    executor = ThreadPoolExecutor(max_workers=len(lookups))
    futures = [executor.submit(lookup) for lookup in lookups]
    # A lookup whose result is not needed ends by its own timeout.
    executor.shutdown(wait=False)
    settings = combine_results(futures, deadline)

    if settings.imap and not settings.provider and (provider := find_provider_by_host(settings.imap.host)):
        return replace(settings, provider=provider.hint)
    return settings
