import smtplib
from contextlib import contextmanager

from dev.servers.event_loop import run_event_loop, start_listener
from dev.servers.ports import LOOPBACK_HOST
from kithmail.vendor_server.mail.lmtp import DeliveryHandler, start_lmtp_server

SENDER = "mara@home.example"


@contextmanager
def connect_lmtp(port):
    with smtplib.LMTP(LOOPBACK_HOST, port, "localhost") as client:
        client.ehlo()
        yield client


@contextmanager
def run_lmtp_session(app):
    """Start a listener for `app` in this process, and yield a connected client."""
    with run_event_loop() as loop:
        port = start_listener(loop, start_lmtp_server(DeliveryHandler(app), LOOPBACK_HOST, 0))
        with connect_lmtp(port) as client:
            yield client
