"""Dovecot 2.3 in a temporary directory: the reference IMAP server for CI and the benchmarks."""

import base64
import grp
import os
import pwd
import shutil
import tempfile
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from pathlib import Path
from string import Template

from imapclient.exceptions import LoginError

from dev.servers.certificates import Certificates
from dev.servers.imap_server import ImapServer, create_missing_mailboxes
from dev.servers.ports import find_free_port, wait_for_port, wait_until
from dev.servers.processes import run_process

CONFIG_TEMPLATE_PATH = Path(__file__).with_name("dovecot.conf")
# `imap_capability` replaces the whole list, so hiding one capability means naming all others.
CAPABILITIES = (
    *("IMAP4rev1", "SASL-IR", "ID", "ENABLE", "IDLE", "SORT", "MULTIAPPEND", "UNSELECT", "CHILDREN"),
    *("NAMESPACE", "UIDPLUS", "LIST-EXTENDED", "CONDSTORE", "QRESYNC", "ESEARCH", "LIST-STATUS"),
    *("BINARY", "MOVE", "PREVIEW", "STATUS=SIZE", "LITERAL+", "NOTIFY", "SPECIAL-USE"),
)


class DovecotServer(ImapServer):
    def __init__(
        self, certificates: Certificates, directory: Path, tls_port: int, starttls_port: int
    ) -> None:
        super().__init__(certificates, tls_port or find_free_port(), starttls_port or find_free_port())
        self.lmtp_port = find_free_port()
        self.directory = directory

    def get_maildir(self, email: str, mailbox: str = "INBOX") -> Path:
        return self.directory / "mail" / email / "Maildir" / mailbox

    def _store_password(self, email: str, password: str) -> None:
        encoded_password = base64.b64encode(password.encode()).decode()
        path = self.directory / "users" / email
        previous_mtime = path.stat().st_mtime if path.exists() else 0
        path.write_text(f"{email}:{{PLAIN.BASE64}}{encoded_password}\n")
        # Dovecot detects a change by the modification time in whole seconds.
        os.utime(path, (previous_mtime + 1, previous_mtime + 1))

    def set_password(self, email: str, password: str) -> None:
        is_existing_user = email in self.passwords
        super().set_password(email, password)
        if is_existing_user:
            wait_until(lambda: self._accepts_login(email), f"Dovecot to reread the password of {email}")

    def _accepts_login(self, email: str) -> bool:
        try:
            with self.connect_client(email):
                return True
        except LoginError:
            return False

    def _recreate_mailbox(self, email: str, mailbox: str) -> None:
        shutil.rmtree(self.get_maildir(email, mailbox))
        with self.connect_client(email) as client:
            create_missing_mailboxes(client, [mailbox])


def find_dovecot() -> str:
    executable = shutil.which("dovecot") or shutil.which("dovecot", path="/usr/sbin")
    if executable is None:
        raise FileNotFoundError("dovecot is not installed (Debian: dovecot-imapd and dovecot-lmtpd)")
    return executable


def write_config(
    server: DovecotServer, user: pwd.struct_passwd, hidden_capabilities: Collection[str]
) -> Path:
    capabilities = [name for name in CAPABILITIES if name not in hidden_capabilities]
    config_path = server.directory / "dovecot.conf"
    config_path.write_text(
        Template(CONFIG_TEMPLATE_PATH.read_text()).substitute(
            directory=server.directory,
            user=user.pw_name,
            group=grp.getgrgid(user.pw_gid).gr_name,
            capabilities=" ".join(capabilities) if hidden_capabilities else "",
            tls_port=server.tls_port,
            starttls_port=server.starttls_port,
            lmtp_port=server.lmtp_port,
        )
    )
    return config_path


@contextmanager
def run_dovecot_server(
    certificates: Certificates,
    tls_port: int = 0,
    starttls_port: int = 0,
    hidden_capabilities: Collection[str] = (),
) -> Iterator[DovecotServer]:
    # Dovecot refuses to access mail as root.
    is_root = os.getuid() == 0
    user = pwd.getpwnam("nobody") if is_root else pwd.getpwuid(os.getuid())
    process_owner = {"user": user.pw_uid, "group": user.pw_gid, "extra_groups": []} if is_root else {}

    with tempfile.TemporaryDirectory(prefix="kithmail-dovecot-", ignore_cleanup_errors=True) as name:
        directory = Path(name)
        os.chown(directory, user.pw_uid, user.pw_gid)
        (directory / "users").mkdir()
        shutil.copyfile(certificates.certificate_path, directory / "certificate.pem")
        shutil.copyfile(certificates.key_path, directory / "key.pem")
        server = DovecotServer(certificates, directory, tls_port, starttls_port)
        config_path = write_config(server, user, hidden_capabilities)
        with run_process([find_dovecot(), "-F", "-c", str(config_path)], **process_owner) as process:
            wait_for_port(server.starttls_port, process)
            yield server
