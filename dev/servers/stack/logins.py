"""The test logins."""

import itertools
import secrets
from collections.abc import Callable

PASSWORD = "kithmail-demo"
DEMO_USER_NAME = "Sam Whitlock"
VENDOR_DOMAIN = "kithmail.example"
RELAY_USERNAME = "relay@test.example"


def choose_address(domain: str, *, is_demo: bool, is_taken: Callable[[str], bool]) -> str:
    """Return an unused address. A demo address appears in screenshots, so it is "sam" and a number."""
    if not is_demo:
        return f"user-{secrets.token_hex(4)}@{domain}"
    numbered_addresses = (f"sam{number}@{domain}" for number in itertools.count(2))
    return next(itertools.filterfalse(is_taken, itertools.chain([f"sam@{domain}"], numbered_addresses)))
