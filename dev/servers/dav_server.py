"""Radicale, a real CalDAV and CardDAV server, with TLS."""

import logging
import tempfile
import threading
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import quote, unquote
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment
from xml.etree import ElementTree
from xml.sax.saxutils import escape

import radicale
import radicale.config
from werkzeug.test import Client
from werkzeug.wsgi import get_path_info

from dev.servers.certificates import Certificates
from dev.servers.http_server import run_http_server

CALENDAR_PROPERTIES = """<resourcetype><collection/><C:calendar/></resourcetype>
<C:supported-calendar-component-set><C:comp name="{}"/></C:supported-calendar-component-set>"""
PROPERTIES_BY_KIND = {
    "event": CALENDAR_PROPERTIES.format("VEVENT"),
    "task": CALENDAR_PROPERTIES.format("VTODO"),
    "contact": "<resourcetype><collection/><A:addressbook/></resourcetype>",
}
MKCOL_TEMPLATE = """<mkcol xmlns="DAV:" xmlns:C="urn:ietf:params:xml:ns:caldav"
xmlns:A="urn:ietf:params:xml:ns:carddav" xmlns:I="http://apple.com/ns/ical/">
<set><prop><displayname>{display_name}</displayname>{properties}</prop></set></mkcol>"""


def decode_request_paths(application: WSGIApplication) -> WSGIApplication:
    """Radicale expects PATH_INFO as text, whereas PEP 3333 passes its bytes as Latin-1."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        return application(environ | {"PATH_INFO": get_path_info(environ)}, start_response)

    return handle_request


class DavServer:
    """Its methods act as another client of the same account."""

    def __init__(self, application: WSGIApplication, users_path: Path, port: int) -> None:
        self.application = application
        self.port = port
        self.url = f"https://localhost:{port}/"
        self._users_path = users_path
        self._users_lock = threading.Lock()
        self._passwords: dict[str, str] = {}

    def add_user(self, username: str, password: str) -> None:
        """Create a user with the collections "calendar", "tasks" and "contacts"."""
        self.set_password(username, password)
        self.create_collection(username, "calendar", "event", "Calendar")
        self.create_collection(username, "tasks", "task", "Tasks")
        self.create_collection(username, "contacts", "contact", "Contacts")

    def set_password(self, username: str, password: str) -> None:
        with self._users_lock:
            self._passwords[username] = password
            # Radicale reads the file for each request, so it is replaced atomically.
            new_path = self._users_path.with_suffix(".new")
            new_path.write_text(
                "".join(f"{name}:{value}\n" for name, value in self._passwords.items()), "utf-8"
            )
            new_path.replace(self._users_path)

    def create_collection(
        self, username: str, collection: str, kind: str, display_name: str, color: str | None = None
    ) -> None:
        color_property = f"<I:calendar-color>{color}</I:calendar-color>" if color else ""
        properties = PROPERTIES_BY_KIND[kind] + color_property
        body = MKCOL_TEMPLATE.format(display_name=escape(display_name), properties=properties)
        self._send_request(username, "MKCOL", f"{collection}/", body)

    def put_object(self, username: str, collection: str, name: str, text: str) -> None:
        self._send_request(username, "PUT", f"{collection}/{name}", text)

    def delete_object(self, username: str, collection: str, name: str) -> None:
        self._send_request(username, "DELETE", f"{collection}/{name}")

    def list_objects(self, username: str, collection: str) -> dict[str, str]:
        """Return the text of each object by its name."""
        listing = ElementTree.fromstring(self._send_request(username, "PROPFIND", f"{collection}/"))
        hrefs = listing.iterfind("{DAV:}response/{DAV:}href")
        names = [unquote(href.text.rpartition("/")[2]) for href in hrefs]
        return {name: self._send_request(username, "GET", f"{collection}/{name}") for name in names if name}

    def _send_request(self, username: str, method: str, path: str, body: str = "") -> str:
        response = Client(self.application).open(
            quote(f"/{username}/{path}"),
            method=method,
            data=body,
            auth=(username, self._passwords[username]),
            headers={"Depth": "1"} if method == "PROPFIND" else {},
        )
        if response.status_code >= 300:
            raise RuntimeError(f"Radicale answered {method} {path} with {response.status}: {response.text}")
        return response.text


@contextmanager
def run_dav_server(certificates: Certificates, port: int = 0) -> Iterator[DavServer]:
    logging.getLogger("radicale").setLevel(logging.ERROR)
    with tempfile.TemporaryDirectory(prefix="kithmail-dav-") as directory:
        users_path = Path(directory, "users")
        users_path.touch()
        configuration = radicale.config.load()
        configuration.update(
            {
                "auth": {
                    "type": "htpasswd",
                    "htpasswd_filename": str(users_path),
                    "htpasswd_encryption": "plain",
                    "delay": "0",
                    "failed_auth_delay_min": "0",
                    "failed_auth_delay_max": "0",
                },
                # With fsync, the first sync report waits for the disk once per temporary object.
                "storage": {
                    "filesystem_folder": str(Path(directory, "collections")),
                    "filesystem_fsync": "False",
                },
                "web": {"type": "none"},
            }
        )
        application = decode_request_paths(radicale.Application(configuration))
        with run_http_server(
            application, port, ssl_context=certificates.create_server_context()
        ) as bound_port:
            yield DavServer(application, users_path, bound_port)
