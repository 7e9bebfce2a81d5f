"""Servers that answer too slowly, and responses that a server or a sender makes too large."""

import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import pytest

from dev.servers.ports import LOOPBACK_HOST
from kithmail.errors import ServerUnreachableError
from kithmail.gateway import endpoint
from kithmail.gateway.imap import pool, transport
from kithmail.gateway.sending.smtp_client import MAX_RECEIVED_BYTES
from tests.contract.mail.factories import build_raw_message


def test_handshake_ends_although_the_server_keeps_sending(app, create_gateway_account, monkeypatch):
    def send_endless_greeting():
        with listener.accept()[0] as connection, suppress(OSError):
            while True:
                connection.sendall(b"220")

    def read_until_closed(connected_socket, _upgrade_to_tls):
        while connected_socket.recv(1024):
            pass

    with socket.create_server((LOOPBACK_HOST, 0)) as listener, ThreadPoolExecutor() as executor:
        account = create_gateway_account(smtp={"port": listener.getsockname()[1], "security": "starttls"})
        monkeypatch.setattr(endpoint, "HANDSHAKE_TIMEOUT_SECONDS", 0)
        executor.submit(send_endless_greeting)

        with pytest.raises(ServerUnreachableError):
            app.extensions["gateway"].open_mail_store(account.token).smtp.connect_client(read_until_closed)


def test_imap_operation_has_a_total_deadline(account, imap_proxy, monkeypatch):
    monkeypatch.setattr(pool, "OPERATION_TIMEOUT_SECONDS", 0)
    imap_proxy.replacements[r"^\w+ OK (?i:LIST)"] = "* OK Still listing"

    error = account.request("GET", "/mailboxes").json

    assert (error["code"], "timed out" in error["message"]) == ("server_unreachable", False)


def test_smtp_reply_has_a_size_limit(client, create_mail_login, smtp_proxy, proxy_settings):
    smtp_proxy.reply_once("^AUTH", f"235-{'x' * 1000}\r\n" * (MAX_RECEIVED_BYTES // 1000) + "235 OK")

    assert (
        "exceed" in client.post("/gateway/session", json=create_mail_login(**proxy_settings)).json["message"]
    )


def test_imap_response_has_a_line_limit(client, create_mail_login, imap_proxy, proxy_settings):
    imap_proxy.reply_once(" ID ", "* OK\r\n" * transport.MAX_LINE_COUNT + "TAG OK Done")

    assert (
        "exceeds" in client.post("/gateway/session", json=create_mail_login(**proxy_settings)).json["message"]
    )


def test_oversized_header_does_not_fail_the_page_of_summaries(account, monkeypatch):
    account.deliver_message(b"Subject: Huge\r\n" + b"Cc: mara@home.example\r\n" * 2000 + b"\r\nText\r\n")
    account.deliver_message(build_raw_message("Small"))
    monkeypatch.setattr(transport, "MAX_LITERAL_BYTES", 30_000)

    assert account.list_subjects() == ["Huge", "Small"]


def test_oversized_structure_does_not_fail_the_page_of_bodies(account, monkeypatch):
    attachments = [(f"{index}.bin", bytes(10_000)) for index in range(40)]
    uids = account.add_messages(build_raw_message(), build_raw_message(attachments=attachments))
    monkeypatch.setattr(transport, "MAX_TEXT_BYTES", 2000)

    assert account.post_to_mailbox("bodies", uids=uids).json[0]["body"]["status"] == "ok"
    assert account.fetch_body(uids[1])["status"] == "too_complex"
