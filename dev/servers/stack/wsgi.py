"""The gunicorn entry point of the stack: the production application with the DNS stand-in."""

import os

from flask import Flask, request

from dev.servers.ports import LOOPBACK_HOST
from dev.servers.resolver import LocalResolver
from kithmail.app import create_app
from kithmail.rate_limits import limiter

HTTPS_PORT = 443


def create_dev_app() -> Flask:
    # All tests share one client address. The limits on failed logins still apply.
    limiter.request_filter(lambda: request.remote_addr == LOOPBACK_HOST)
    return create_app(resolver=LocalResolver(port_map={HTTPS_PORT: int(os.environ["AUTOCONFIG_PORT"])}))
