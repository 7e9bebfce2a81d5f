"""Assigns each role to at most one mailbox: by LIST attribute (RFC 6154), else by well-known name."""

from dataclasses import dataclass

from kithmail.records.mailboxes import MailboxRole

ROLE_ATTRIBUTES: list[tuple[MailboxRole, str]] = [
    ("sent", r"\sent"),
    ("drafts", r"\drafts"),
    ("trash", r"\trash"),
    ("spam", r"\junk"),
    ("spam", r"\spam"),
    ("archive", r"\all"),
    ("archive", r"\archive"),
]

# In order of preference. A mailbox that has to be created gets the first name.
ROLE_NAMES: dict[MailboxRole, tuple[str, ...]] = {
    "inbox": ("INBOX",),
    "sent": (
        "Sent", "Sent Items", "Sent Messages", "Sent Mail", "sent-mail", "Gesendet", "Gesendete Elemente",
        "Gesendete Objekte", "Отправленные", "Envoyés", "Éléments envoyés", "Messages envoyés", "Enviados",
        "Elementos enviados", "Itens Enviados", "Posta inviata", "Inviata", "Verzonden", "Verzonden items",
        "Wysłane", "Skickat", "已发送", "送信済み", "보낸편지함",
    ),
    "drafts": (
        "Drafts", "Draft", "Entwürfe", "Черновики", "Brouillons", "Borradores", "Rascunhos", "Bozze",
        "Concepten", "Robocze", "Utkast", "草稿箱", "下書き", "임시보관함",
    ),
    "trash": (
        "Trash", "Deleted Items", "Deleted Messages", "Deleted", "Bin", "Papierkorb", "Gelöscht",
        "Gelöschte Elemente", "Корзина", "Удаленные", "Удалённые", "Corbeille", "Éléments supprimés",
        "Papelera", "Lixeira", "Cestino", "Prullenbak", "Kosz", "Papperskorg", "已删除", "ゴミ箱", "휴지통",
    ),
    "spam": (
        "Junk", "Spam", "Junk E-mail", "Junk Email", "Junk Mail", "Bulk Mail", "Bulk", "Junk-E-Mail",
        "Spamverdacht", "Спам", "Нежелательная почта", "Courrier indésirable", "Correo no deseado",
        "Posta indesiderata", "Skräppost", "垃圾邮件", "迷惑メール", "스팸메일함",
    ),
    "archive": (
        "Archive", "Archives", "Archiv", "Архив", "Archivo", "Arquivo", "Archivio", "Archief", "Archiwum",
        "Arkiv",
    ),
}  # fmt: skip


@dataclass(frozen=True)
class ListEntry:
    name: str
    # Empty in a flat namespace.
    delimiter: str
    # Lower-case.
    attributes: frozenset[str]

    @property
    def display_name(self) -> str:
        """The path with "/" between its levels, without the prefix under which some servers put all."""
        levels = self.name.split(self.delimiter) if self.delimiter else [self.name]
        has_prefix = len(levels) > 1 and levels[0].upper() in ("INBOX", "[GMAIL]", "[GOOGLE MAIL]")
        return "/".join(levels[1:] if has_prefix else levels)


def assign_roles(entries: list[ListEntry]) -> dict[str, MailboxRole]:
    """Return the role of each mailbox that has one, by name."""
    entries = sorted(entries, key=lambda entry: (len(entry.name), entry.name))
    candidates: list[tuple[MailboxRole, str]] = [
        ("inbox", entry.name) for entry in entries if entry.name.upper() == "INBOX"
    ]
    for role, attribute in ROLE_ATTRIBUTES:
        candidates += [(role, entry.name) for entry in entries if attribute in entry.attributes]
    names_by_path = {entry.display_name.casefold(): entry.name for entry in reversed(entries)}
    for role, paths in ROLE_NAMES.items():
        candidates += [
            (role, names_by_path[path]) for path in map(str.casefold, paths) if path in names_by_path
        ]

    roles: dict[str, MailboxRole] = {}
    for role, name in candidates:
        if role not in roles.values():
            roles.setdefault(name, role)
    return roles
