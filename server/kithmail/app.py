from flask import Flask, Response
from flask_cors import CORS

from kithmail.api import init_api
from kithmail.api.live_updates import init_live_updates
from kithmail.database import db
from kithmail.gateway.network import Resolver
from kithmail.gateway.provider import init_gateway
from kithmail.rate_limits import init_rate_limits
from kithmail.records.outgoing import MAX_ATTACHMENT_BYTES
from kithmail.redis_client import init_redis
from kithmail.request_logs import init_request_logs
from kithmail.schema_revision import init_schema_check
from kithmail.settings import Settings, load_settings
from kithmail.vendor_server.extension import init_vendor_server

MAX_FORM_FIELD_BYTES = 10 * 1024 * 1024
PREFLIGHT_CACHE_SECONDS = 7200
ENGINE_OPTIONS = {
    "pool_pre_ping": True,
    "hide_parameters": True,
    "connect_args": {"connect_timeout": 5, "tcp_user_timeout": 20_000, "client_encoding": "utf8"},
}


def forbid_caching(response: Response) -> Response:
    """Keep iOS from writing a response to its URL cache, together with the credentials in the request."""
    response.cache_control.no_store = True
    return response


def create_app(settings: Settings | None = None, resolver: Resolver | None = None) -> Flask:
    """Create the application. Without `settings`, they are read from the environment."""
    settings = settings or load_settings()
    app = Flask(__name__, static_folder=None)
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
        MAX_FORM_MEMORY_SIZE=MAX_FORM_FIELD_BYTES,
        MAX_CONTENT_LENGTH=MAX_ATTACHMENT_BYTES + MAX_FORM_FIELD_BYTES,
    )
    init_request_logs(app)
    app.after_request(forbid_caching)
    db.init_app(app)
    init_schema_check(app)
    init_redis(app, settings)
    init_rate_limits(app, settings)
    CORS(app, origins=settings.cors_origins, max_age=PREFLIGHT_CACHE_SECONDS)
    init_gateway(app, settings, resolver)
    init_api(app)
    init_live_updates(app)
    init_vendor_server(app, settings)
    return app
