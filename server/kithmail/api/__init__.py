"""The HTTP API: one blueprint per resource, with routes that only delegate to a store."""

from flask import Flask
from flask_smorest import Api

from kithmail.api import (
    autoconfig,
    collections,
    gateway_sessions,
    health,
    mailboxes,
    messages,
    outgoing,
    profile,
    sessions,
    unsubscribe,
)
from kithmail.api.compression import compress_response
from kithmail.api.error_responses import ErrorResponse, register_error_handlers
from kithmail.api.outages import register_outage_handlers
from kithmail.api.schemas import RecordJsonProvider, derive_schema

RESOURCE_MODULES = (
    sessions,
    gateway_sessions,
    autoconfig,
    profile,
    mailboxes,
    messages,
    outgoing,
    unsubscribe,
    collections,
    health,
)


class KithmailApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = derive_schema(ErrorResponse)


def init_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Kithmail", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    app.json = RecordJsonProvider(app)
    app.after_request(compress_response)
    api = KithmailApi(app, spec_kwargs={"security": [{"bearerToken": []}]})
    api.spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer"})
    for module in RESOURCE_MODULES:
        api.register_blueprint(module.blueprint)
    register_error_handlers(app)
    register_outage_handlers(app)
    return api
