"""The large providers that refuse an account's ordinary password, and their settings."""

from dataclasses import dataclass

from kithmail.gateway.autoconfig.templates import EmailAddress, ServerTemplate
from kithmail.gateway.network.hosts import is_within_domain
from kithmail.records.autoconfig import DiscoveredSettings, ProviderHint


@dataclass(frozen=True)
class Provider:
    hint: ProviderHint
    # Regional and custom domains are recognized by `mx_domains`.
    domains: tuple[str, ...]
    mx_domains: tuple[str, ...]
    imap: ServerTemplate
    smtp: ServerTemplate

    def build_settings(self, address: EmailAddress) -> DiscoveredSettings:
        imap, smtp = self.imap.build_settings(address), self.smtp.build_settings(address)
        return DiscoveredSettings(imap, smtp, "autoconfig", self.hint)


PROVIDERS = (
    Provider(
        ProviderHint("Gmail", "app_password"),
        domains=("gmail.com", "googlemail.com"),
        mx_domains=("google.com", "googlemail.com"),
        imap=ServerTemplate("imap.gmail.com", 993),
        smtp=ServerTemplate("smtp.gmail.com", 465),
    ),
    Provider(
        ProviderHint("iCloud", "app_password"),
        domains=("icloud.com", "me.com", "mac.com"),
        mx_domains=("mail.icloud.com",),
        imap=ServerTemplate("imap.mail.me.com", 993, username="%EMAILLOCALPART%"),
        smtp=ServerTemplate("smtp.mail.me.com", 587, "starttls"),
    ),
    # AOL precedes Yahoo, whose MX domain contains that of AOL.
    Provider(
        ProviderHint("AOL", "app_password"),
        domains=("aol.com",),
        mx_domains=("mx-aol.mail.gm0.yahoodns.net",),
        imap=ServerTemplate("imap.aol.com", 993),
        smtp=ServerTemplate("smtp.aol.com", 465),
    ),
    Provider(
        ProviderHint("Yahoo", "app_password"),
        domains=("yahoo.com", "ymail.com", "rocketmail.com"),
        mx_domains=("yahoodns.net",),
        imap=ServerTemplate("imap.mail.yahoo.com", 993),
        smtp=ServerTemplate("smtp.mail.yahoo.com", 465),
    ),
    Provider(
        ProviderHint("Fastmail", "app_password"),
        domains=("fastmail.com", "fastmail.fm"),
        mx_domains=("messagingengine.com",),
        imap=ServerTemplate("imap.fastmail.com", 993),
        smtp=ServerTemplate("smtp.fastmail.com", 465),
    ),
    Provider(
        ProviderHint("Yandex", "app_password"),
        domains=("yandex.com", "yandex.ru", "ya.ru"),
        mx_domains=("yandex.net", "yandex.ru"),
        imap=ServerTemplate("imap.yandex.com", 993),
        smtp=ServerTemplate("smtp.yandex.com", 465),
    ),
    Provider(
        ProviderHint("Mail.ru", "app_password"),
        domains=("mail.ru", "inbox.ru", "list.ru", "bk.ru", "internet.ru"),
        mx_domains=("mail.ru",),
        imap=ServerTemplate("imap.mail.ru", 993),
        smtp=ServerTemplate("smtp.mail.ru", 465),
    ),
    Provider(
        ProviderHint("Outlook.com", "oauth"),
        domains=("outlook.com", "hotmail.com", "live.com", "msn.com"),
        mx_domains=("olc.protection.outlook.com",),
        imap=ServerTemplate("outlook.office365.com", 993),
        smtp=ServerTemplate("smtp-mail.outlook.com", 587, "starttls"),
    ),
    Provider(
        ProviderHint("Microsoft 365", "oauth"),
        domains=("office365.com",),
        mx_domains=("mail.protection.outlook.com", "mx.microsoft"),
        imap=ServerTemplate("outlook.office365.com", 993),
        smtp=ServerTemplate("smtp.office365.com", 587, "starttls"),
    ),
)

PROVIDERS_BY_DOMAIN = {domain: provider for provider in PROVIDERS for domain in provider.domains}
PROVIDERS_BY_MX_DOMAIN = {domain: provider for provider in PROVIDERS for domain in provider.mx_domains}


def match_provider(host: str, providers: dict[str, Provider]) -> Provider | None:
    return next((provider for domain, provider in providers.items() if is_within_domain(host, domain)), None)


def find_provider_by_host(host: str) -> Provider | None:
    """Return the provider that operates the IMAP or SMTP server `host`."""
    return match_provider(host.strip().lower(), PROVIDERS_BY_DOMAIN)


def find_provider_by_mx(mx_hosts: list[str]) -> Provider | None:
    """Return the provider of the preferred MX host. A backup MX does not hold the mailboxes."""
    return match_provider(mx_hosts[0], PROVIDERS_BY_MX_DOMAIN) if mx_hosts else None
