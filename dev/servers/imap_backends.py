"""Selects the IMAP server from the environment variables IMAP_SERVER and IMAP_HIDDEN_CAPABILITIES."""

import os
from contextlib import AbstractContextManager

from dev.servers.certificates import Certificates
from dev.servers.dovecot_server import run_dovecot_server
from dev.servers.imap_server import ImapServer
from dev.servers.pymap_server import run_pymap_server


def run_imap_server(
    certificates: Certificates, tls_port: int = 0, starttls_port: int = 0
) -> AbstractContextManager[ImapServer]:
    backend = os.environ.get("IMAP_SERVER", "pymap")
    hidden_capabilities = os.environ.get("IMAP_HIDDEN_CAPABILITIES", "").upper().replace(",", " ").split()
    if backend == "dovecot":
        return run_dovecot_server(certificates, tls_port, starttls_port, hidden_capabilities)
    if backend != "pymap":
        raise ValueError(f"IMAP_SERVER must be pymap or dovecot, not {backend!r}")
    if hidden_capabilities:
        raise ValueError("IMAP_HIDDEN_CAPABILITIES requires IMAP_SERVER=dovecot")
    return run_pymap_server(certificates, tls_port, starttls_port)
