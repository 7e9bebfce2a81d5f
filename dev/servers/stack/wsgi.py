"""The gunicorn entry point of the stack: the production application with the DNS stand-in."""

import os

from flask import Flask

from dev.servers.resolver import LocalResolver
from kithmail.app import create_app

HTTPS_PORT = 443


def create_dev_app() -> Flask:
    return create_app(resolver=LocalResolver(port_map={HTTPS_PORT: int(os.environ["AUTOCONFIG_PORT"])}))
