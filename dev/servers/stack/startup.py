"""Starts the servers of a stack."""

import socket
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

from dev.demo.mail import NewsletterUrls
from dev.servers.autoconfig_server import run_autoconfig_server
from dev.servers.certificates import Certificates, create_certificates
from dev.servers.dav_server import run_dav_server
from dev.servers.http_server import run_http_server
from dev.servers.image_server import create_image_app
from dev.servers.imap_backends import run_imap_server
from dev.servers.ports import LOOPBACK_HOST
from dev.servers.smtp_server import run_smtp_server
from dev.servers.stack.config import StackConfig, format_url
from dev.servers.stack.imap_accounts import ImapAccounts
from dev.servers.stack.logins import PASSWORD, RELAY_USERNAME
from dev.servers.stack.running_stack import RunningStack
from dev.servers.stack.server_processes import build_settings, run_server_processes, wait_until_ready
from dev.servers.stack.vendor_accounts import VendorAccounts
from dev.servers.tls_proxy import run_tls_proxy
from dev.servers.web_server import create_web_app
from kithmail.app import create_app
from kithmail.settings import Settings

# The DNS stand-in resolves this host to the autoconfig server, which records the requests.
UNSUBSCRIBE_URL = "https://letters.work.example/unsubscribe"


@contextmanager
def open_faulty_ports(config: StackConfig, certificates: Certificates) -> Iterator[None]:
    """Serve IMAP with an untrusted certificate, and reserve a port that refuses connections."""
    ports = config.ports
    untrusted_context = create_certificates(config.state_directory / "untrusted").create_server_context()
    with (
        run_tls_proxy(
            untrusted_context, certificates.create_client_context(), ports.imap_tls, ports.untrusted_imap
        ),
        socket.socket() as closed_socket,
    ):
        closed_socket.bind((LOOPBACK_HOST, ports.closed))
        yield


@contextmanager
def run_stack(config: StackConfig) -> Iterator[RunningStack]:
    ports = config.ports
    certificates = create_certificates(config.state_directory / "certificates")
    settings = build_settings(config, certificates)
    newsletter_urls = NewsletterUrls(format_url(ports.images, config.network_host), UNSUBSCRIBE_URL)
    image_requests: list[str] = []

    with ExitStack() as exit_stack:
        start_server = exit_stack.enter_context
        processes = start_server(run_server_processes(config, settings))
        imap = start_server(run_imap_server(certificates, ports.imap_tls, ports.imap_starttls))
        imap.add_user(RELAY_USERNAME, PASSWORD)
        smtp = start_server(run_smtp_server(certificates, imap, ports.smtp_tls, ports.smtp_starttls))
        start_server(open_faulty_ports(config, certificates))
        start_server(run_http_server(create_image_app(image_requests), ports.images, config.bind_host))
        if config.web_directory:
            start_server(run_http_server(create_web_app(config.web_directory), ports.app))
        stack = RunningStack(
            config=config,
            exit_stack=exit_stack,
            certificates=certificates,
            processes=processes,
            imap=imap,
            smtp=smtp,
            dav=start_server(run_dav_server(certificates, ports.dav)),
            autoconfig=start_server(
                run_autoconfig_server(certificates, ports.imap_tls, ports.smtp_starttls, ports.autoconfig)
            ),
            image_requests=image_requests,
            imap_accounts=ImapAccounts(imap, smtp, newsletter_urls),
            vendor_accounts=VendorAccounts(
                create_app(Settings(**settings)), format_url(ports.api), newsletter_urls
            ),
        )
        smtp.deliver_to_recipient = stack.deliver_to_recipient
        wait_until_ready(config, processes)
        yield stack
        # The processes shut down concurrently, while `exit_stack` would stop one after another.
        for process in processes.values():
            process.terminate()
