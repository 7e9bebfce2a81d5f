"""The entry point of `celery --app kithmail.worker`."""

from celery.signals import setup_logging

from kithmail.app import create_app
from kithmail.structured_logs import configure_logging

celery = create_app().extensions["celery"]


@setup_logging.connect
def replace_celery_logging(**_options: object) -> None:
    configure_logging()
