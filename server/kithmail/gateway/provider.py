"""Exchanges credentials for a gateway token, and opens the stores of such a token."""

from collections.abc import Iterator
from dataclasses import asdict, replace

from flask import Flask

from kithmail.authentication import register_store_provider
from kithmail.errors import InvalidRequestError, OperationRefusedError, WrongPasswordError
from kithmail.gateway.autoconfig.providers import find_provider_by_host
from kithmail.gateway.dav import DavCollectionStore, verify_dav_login
from kithmail.gateway.dav.urls import get_host, normalize_url
from kithmail.gateway.endpoint import Endpoint, build_account_key
from kithmail.gateway.imap.pool import ConnectionPool
from kithmail.gateway.imap.watcher import watch_mail
from kithmail.gateway.mail_store import GatewayMailStore
from kithmail.gateway.network import DnsResolver, OutboundNetwork, Resolver
from kithmail.gateway.network.hosts import normalize_host
from kithmail.gateway.sending.smtp_login import open_smtp_connection
from kithmail.gateway.tokens import TOKEN_PREFIX, TokenCipher
from kithmail.rate_limits import limit_failed_logins
from kithmail.records.changes import ChangeNotice
from kithmail.records.gateway import DavLogin, GatewayLogin, MailLogin, ServerSettings, VerifiedDavLogin
from kithmail.records.sessions import Session
from kithmail.settings import Settings


class GatewayProvider:
    def __init__(self, network: OutboundNetwork, cipher: TokenCipher) -> None:
        self._network = network
        self._cipher = cipher
        self.pool = ConnectionPool()

    def create_session(self, login: GatewayLogin) -> Session:
        if login.mail and not login.dav:
            login = replace(login, mail=self._verify_mail_login(login.mail, login.password))
        elif login.dav and not login.mail:
            login = replace(login, dav=self._verify_dav_login(login.dav, login.password))
        else:
            raise InvalidRequestError("Exactly one of `mail` and `dav` must be set.")
        return self._cipher.issue_token(login)

    def open_mail_store(self, token: str) -> GatewayMailStore:
        login, _expires_at = self._cipher.read_token(token)
        return self._create_mail_store(_require_mail_login(login), login.password)

    def open_collection_store(self, token: str) -> DavCollectionStore:
        login, _expires_at = self._cipher.read_token(token)
        if not isinstance(login.dav, VerifiedDavLogin):
            raise OperationRefusedError("The token has no CalDAV or CardDAV login.")
        return DavCollectionStore(self._network, login.dav, login.password)

    def watch_changes(self, token: str) -> Iterator[ChangeNotice]:
        login, expires_at = self._cipher.read_token(token)
        return watch_mail(
            self._create_mail_store(_require_mail_login(login), login.password).imap, expires_at
        )

    def _create_mail_store(self, login: MailLogin, password: str) -> GatewayMailStore:
        imap = Endpoint(self._network, "imap", login.imap, password)
        smtp = Endpoint(self._network, "smtp", login.smtp, password)
        return GatewayMailStore(self.pool, login.email, imap, smtp)

    def _verify_mail_login(self, login: MailLogin, password: str) -> MailLogin:
        login = replace(
            login,
            email=login.email.strip(),
            imap=_normalize_settings(login.imap),
            smtp=_normalize_settings(login.smtp),
        )
        store = self._create_mail_store(login, password)
        try:
            with limit_failed_logins(build_account_key("imap", login.imap.host, login.imap.username)):
                self.pool.verify_login(store.imap)
            if login.should_test_smtp:
                with open_smtp_connection(store.smtp):
                    pass
        except (WrongPasswordError, OperationRefusedError) as error:
            if provider := find_provider_by_host(login.imap.host):
                error.details = error.details | {"provider": asdict(provider.hint)}
            raise
        return login

    def _verify_dav_login(self, login: DavLogin, password: str) -> DavLogin:
        with limit_failed_logins(
            build_account_key("dav", get_host(normalize_url(login.url)), login.username)
        ):
            return verify_dav_login(self._network, login, password)


def _require_mail_login(login: GatewayLogin) -> MailLogin:
    if login.mail is None:
        raise OperationRefusedError("The token has no mail login.")
    return login.mail


def _normalize_settings(settings: ServerSettings) -> ServerSettings:
    return replace(settings, host=normalize_host(settings.host), username=settings.username.strip())


def init_gateway(app: Flask, settings: Settings, resolver: Resolver | None) -> None:
    network = OutboundNetwork(settings, resolver or DnsResolver())
    cipher = TokenCipher(
        [settings.secret_key, *settings.previous_secret_keys], settings.gateway_token_lifetime
    )
    provider = GatewayProvider(network, cipher)
    app.extensions.update(outbound_network=network, gateway=provider)
    register_store_provider(app, TOKEN_PREFIX, provider)
