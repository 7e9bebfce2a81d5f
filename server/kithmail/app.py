from flask import Flask
from flask_cors import CORS

from kithmail.api import init_api
from kithmail.database import db
from kithmail.rate_limits import init_rate_limits
from kithmail.records.outgoing import MAX_ATTACHMENT_BYTES
from kithmail.redis_client import init_redis
from kithmail.settings import Settings

MAX_FORM_FIELD_BYTES = 10 * 1024 * 1024
PREFLIGHT_CACHE_SECONDS = 7200


def create_app(settings: Settings | None = None) -> Flask:
    """Create the application. Without `settings`, they are read from the environment."""
    settings = settings or Settings()
    app = Flask(__name__, static_folder=None)
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={"pool_pre_ping": True, "hide_parameters": True},
        MAX_FORM_MEMORY_SIZE=MAX_FORM_FIELD_BYTES,
        MAX_CONTENT_LENGTH=MAX_ATTACHMENT_BYTES + MAX_FORM_FIELD_BYTES,
    )
    db.init_app(app)
    init_redis(app, settings)
    init_rate_limits(app, settings)
    CORS(app, origins=settings.cors_origins, max_age=PREFLIGHT_CACHE_SECONDS)
    init_api(app)
    return app
