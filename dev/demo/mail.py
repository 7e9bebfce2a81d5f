"""Encodes the demo messages as MIME, in the markup of each sender's mail client."""

import mimetypes
from dataclasses import asdict, dataclass
from email import policy
from email.message import EmailMessage

from dev.demo.attachments import create_attachment
from dev.demo.data_files import load_data, render_template
from dev.demo.organizer import build_invitation
from dev.demo.people import load_people
from dev.demo.pictures import draw_picture
from dev.demo.threads import DemoMessage, load_messages
from dev.servers.imap_server import Delivery

NEWSLETTERS = load_data("newsletters.yaml")
MAX_REFERENCE_COUNT = 5
# The default of 78 columns turns a long List-Unsubscribe URL into encoded words.
MESSAGE_POLICY = policy.SMTP.clone(max_line_length=200)


@dataclass(frozen=True)
class NewsletterUrls:
    image_url: str
    unsubscribe_url: str


def list_references(message: DemoMessage) -> list[str]:
    return [*list_references(message.parent), message.parent.message_id] if message.parent else []


def add_headers(mime: EmailMessage, message: DemoMessage) -> None:
    mime["Message-ID"] = message.message_id
    mime["Date"] = message.date
    mime["From"] = message.sender.address
    mime["To"] = [person.address for person in message.to]
    mime["Subject"] = message.subject
    if message.cc:
        mime["Cc"] = [person.address for person in message.cc]
    if message.parent:
        mime["In-Reply-To"] = message.parent.message_id
        mime["References"] = " ".join(list_references(message)[-MAX_REFERENCE_COUNT:])
    if discussion_list := message.discussion_list:
        mime["List-Id"] = f"{discussion_list.name} <{discussion_list.email.replace('@', '.')}>"
        mime["List-Post"] = f"<mailto:{discussion_list.email}>"


def add_newsletter(mime: EmailMessage, message: DemoMessage, urls: NewsletterUrls) -> None:
    newsletter = NEWSLETTERS[message.newsletter]
    html = render_template(f"newsletters/{newsletter['template']}.html.jinja", **newsletter, **asdict(urls))
    mime.set_content(newsletter["introduction"])
    mime.add_alternative(html, subtype="html")
    if list_name := newsletter.get("list"):
        mime["List-Unsubscribe"] = f"<{urls.unsubscribe_url}/{list_name}>, <mailto:leave@{list_name}.example>"
        mime["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"


def add_text(mime: EmailMessage, message: DemoMessage) -> None:
    picture_id = message.inline_picture and f"{message.inline_picture}@demo.example"
    variables = {**vars(message), "picture_id": picture_id}
    mime.set_content(render_template("replies/plain.txt.jinja", **variables))
    if client := message.sender.client:
        mime.add_alternative(render_template(f"replies/{client}.html.jinja", **variables), subtype="html")
    if filename := message.inline_picture:
        mime.get_body(["html"]).add_related(
            draw_picture(filename),
            "image",
            "png",
            cid=f"<{picture_id}>",
            filename=filename,
            disposition="inline",
        )


def encode_message(message: DemoMessage, urls: NewsletterUrls) -> bytes:
    mime = EmailMessage(MESSAGE_POLICY)
    add_headers(mime, message)
    if message.newsletter:
        add_newsletter(mime, message, urls)
    else:
        add_text(mime, message)
    if message.invitation:
        invitation = build_invitation(message.invitation, message.sender, message.to)
        mime.add_alternative(invitation, subtype="calendar", params={"method": "REQUEST"})
    for filename in message.attachments:
        maintype, subtype = mimetypes.guess_type(filename)[0].split("/")
        mime.add_attachment(create_attachment(filename), maintype, subtype, filename=filename)
    return mime.as_bytes()


def build_demo_mail(data_set: str, user_name: str, user_email: str, urls: NewsletterUrls) -> list[Delivery]:
    return [
        Delivery(encode_message(message, urls), message.mailbox, message.flags, message.date)
        for message in load_messages(data_set, load_people(user_name, user_email))
    ]
