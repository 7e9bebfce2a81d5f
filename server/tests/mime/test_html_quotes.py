import pytest

from kithmail.mime import parse_body
from tests.mime.factories import build_multipart, build_part, get_block_texts, parse_html

ANSWER = "Thursday suits me."
QUESTION = "Which day suits you?"
ATTRIBUTION = (
    "On 4 Jan 2027, at 09:05, Ivo &lt;<a href='mailto:ivo@example.net'>ivo@example.net</a>&gt; wrote:"
)
HEADER_BLOCK = "<b>From:</b> Ivo<br><b>Sent:</b> 4 January 2027<br><b>To:</b> Ada<br><b>Subject:</b> Day"
CITATION = f'<blockquote type="cite">{QUESTION}</blockquote>'
HISTORY_BY_CLIENT = {
    "gmail": f'<div class="gmail_quote"><div class="gmail_attr">{ATTRIBUTION}<br></div>'
    f'<blockquote class="gmail_quote">{QUESTION}</blockquote></div>',
    "gmail_in_unknown_language": '<div class="gmail_attr">Ivo aliandika siku ya jumatatu:</div>'
    f'<blockquote class="gmail_quote">{QUESTION}</blockquote>',
    "outlook_desktop": f"<div><p class=MsoNormal>{HEADER_BLOCK}<o:p></o:p></p></div>"
    f"<p class=MsoNormal>{QUESTION}</p>",
    "outlook_web": f'<hr><div id="divRplyFwdMsg">{HEADER_BLOCK}</div><div>{QUESTION}</div>',
    "outlook_in_unknown_language": f'<hr><div id="divRplyFwdMsg">Kutoka: Ivo</div><div>{QUESTION}</div>',
    "apple_mail": f'<br><blockquote type="cite"><div>{ATTRIBUTION}</div><br>{QUESTION}</blockquote>',
    "ios_mail": f'<blockquote type="cite">{ATTRIBUTION}<br><br></blockquote>{CITATION}',
    "thunderbird": f'<div class="moz-cite-prefix">{ATTRIBUTION}<br></div>{CITATION}',
    "yahoo": f'<div class="yahoo_quoted"><div>Ivo aliandika:</div><div>{QUESTION}</div></div>',
    "yandex": f'<div>04.01.2027, 09:05, "Иво" &lt;ivo@example.net&gt;:</div>'
    f"<blockquote>{QUESTION}</blockquote>",
    "proton": f'<div class="protonmail_quote">{ATTRIBUTION}<br>{CITATION}</div>',
    "converted_text": f"<p>{ATTRIBUTION}<br>&gt; {QUESTION}<br>&gt;</p>",
    "tracked": f'<div>{ATTRIBUTION}</div>{CITATION}<img src="https://example.net/p.gif" width=1 height=1>',
}


@pytest.mark.parametrize("client", HISTORY_BY_CLIENT)
def test_collapses_history(client):
    body = parse_html(f"<div>{ANSWER}</div>{HISTORY_BY_CLIENT[client]}")
    assert body.visible_text == ANSWER
    assert QUESTION in "".join(get_block_texts(body.quoted_blocks))


def test_keeps_inline_answers_inside_gmail_container():
    body = parse_html(f'<div class="gmail_quote">{ATTRIBUTION}{CITATION}{ANSWER}{CITATION}Or Friday.</div>')
    assert get_block_texts(body.blocks)[1:] == [QUESTION, ANSWER, QUESTION, "Or Friday."]


@pytest.mark.parametrize("class_name", ["gmail_attr", "gmail_signature", "moz-cite-prefix"])
def test_keeps_answer_typed_into_client_markup(class_name):
    body = parse_html(f'Hi Ivo,<div class="{class_name}">{ANSWER}</div><div>{ATTRIBUTION}</div>{CITATION}')
    assert body.visible_text == f"Hi Ivo,\n{ANSWER}"


def test_keeps_quotation_that_author_inserted():
    assert parse_html("<p>My motto.</p><blockquote>Never row alone.</blockquote>").quoted_text == ""


def test_collapses_signature_markup():
    assert parse_html(f'{ANSWER}<div class="gmail_signature">Ada Byron</div>').visible_text == ANSWER


def test_keeps_thunderbird_forward():
    body = parse_html(f'For you.<div class="moz-forward-container">{HEADER_BLOCK}<p>{QUESTION}</p></div>')
    assert QUESTION in body.visible_text


def test_reply_to_newsletter_is_personal_mail():
    newsletter = f"<table><tr><td>{'Offer ' * 500}</td></tr></table>"
    body = parse_html(f'{ANSWER}<div>{ATTRIBUTION}</div><blockquote type="cite">{newsletter}</blockquote>')
    assert get_block_texts(body.blocks) == [ANSWER]


def test_keeps_new_text_that_only_plain_alternative_has():
    text = build_part(f"Cancelled\n\n> {QUESTION}")
    html = build_part(f"{ANSWER}{CITATION}", "text/html")
    assert parse_body(build_multipart("alternative", text, html)).visible_text == f"Cancelled\n\n{ANSWER}"


def test_collapses_history_above_footer_part():
    raw = build_multipart("mixed", build_part(f"{ANSWER}{CITATION}", "text/html"), build_part("Rowing list"))
    assert parse_body(raw).visible_text == f"{ANSWER}\n\nRowing list"
