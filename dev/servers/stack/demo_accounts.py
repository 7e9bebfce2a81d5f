"""The accounts that `npm run dev` prints."""

from typing import Any

from dev.servers.stack.logins import PASSWORD, VENDOR_DOMAIN
from dev.servers.stack.running_stack import RunningStack

VENDOR_ACCOUNTS = (
    {"email": f"sam@{VENDOR_DOMAIN}", "demo": True},
    {"email": f"robin@{VENDOR_DOMAIN}", "display_name": "Robin Ashby"},
)


def create_demo_accounts(stack: RunningStack) -> dict[str, Any]:
    # Only the vendor server keeps its data across restarts.
    for account in VENDOR_ACCOUNTS:
        if not stack.vendor_accounts.has_account(account["email"]):
            stack.vendor_accounts.create_account(**account)
    return {
        "password": PASSWORD,
        "imap": [stack.imap_accounts.create_account(demo=demo)["email"] for demo in ("work", "home")],
        "vendor": [account["email"] for account in VENDOR_ACCOUNTS],
        "dav": stack.create_dav_account("sam", demo=True)["username"],
        "standInUrl": stack.start_vendor_stand_in(
            VENDOR_ACCOUNTS[0]["email"], stack.config.ports.vendor_stand_in
        ),
    }
