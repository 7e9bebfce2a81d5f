import pytest

from tests.mime.factories import parse_text

ANSWER = "Thursday suits me."
QUESTION = "Which day suits you?"
AUTHOR = "Ivo Marsh <ivo@example.net>"
ATTRIBUTION = f"On Mon, Jan 4, 2027 at 9:05 AM {AUTHOR} wrote:"
UNAMBIGUOUS_ATTRIBUTIONS = [
    ATTRIBUTION,
    "On Mon, Jan 4, 2027 at 9:05\u202fAM Ivo Marsh of the Rowing Club <\nivo@example.net> wrote:",
    "On Mon, Jan 4, 2027 at 9:05 AM Ivo Marsh of the Club <ivo@example.net\n> wrote:",
    "On Monday, January 4, 2027, 9:05 AM, Ivo Marsh of the Northern Rowing\nClub <ivo@example.net>\nwrote:",
    f"On Mon, Jan 4,\n2027 at 9:05 AM {AUTHOR} wrote:",
    "On Mon, Jan 4, 2027\nat 9:05 AM, Ivo Marsh\n<ivo@example.net>\nwrote:",
    "On Mon, Jan 4, 2027 at 9:05 AM, the rowing club support team <ivo@example.net> wrote:",
    "On 1/4/27 09:05, Ivo Marsh wrote:",
    "On Jan 4, 2027, at 9:05 AM, Marsh Rowing Supplies Inc. <ivo@example.net> wrote:",
    "At Mon, 04 Jan 2027 09:05:00 +0100,\nIvo Marsh wrote:",
    f"On Mon, 4 Jan 2027 09:05:00 +0100\n{AUTHOR} wrote:",
    "---- On Mon, 04 Jan 2027 09:05:00 +0100 ivo@example.net wrote ----",
    f"--- On Mon, 1/4/27, {AUTHOR} wrote:",
    f"{AUTHOR} wrote:",
    "Ivo Marsh/Sales/Example wrote on 04/01/2027 09:05:00:",
    f">>> {AUTHOR} 1/4/2027 9:05 AM >>>",
    f"Am Mo., 4. Jan. 2027 um 09:05 Uhr schrieb {AUTHOR}:",
    f"{AUTHOR} hat am 04.01.2027 09:05 CET geschrieben:",
    f"{AUTHOR} schrieb am Mo., 4. Jan. 2027,\n09:05:",
    f"Le lun. 4 janv. 2027 à 09:05, {AUTHOR} a\nécrit\u00a0:",
    "El lun, 4 ene 2027 a las 9:05, Ivo Marsh (<ivo@example.net>) escribió:",
    f"Missatge de {AUTHOR} del dia dl., 4 de gen. 2027 a les 9:05:",
    f"{AUTHOR} escreveu no dia segunda, 4/01/2027 à(s) 09:05:",
    f"Il giorno lun 4 gen 2027 alle ore 09:05 {AUTHOR} ha scritto:",
    f"Op 4 jan. 2027 om 09:05 heeft {AUTHOR} het volgende\ngeschreven:",
    f"man. 4. jan. 2027 kl. 09.05 skrev {AUTHOR}:",
    "ma 4.1.2027 klo 9.05 Ivo Marsh (ivo@example.net) kirjoitti:",
    "W dniu 4.01.2027 o 09:05, Ivo Marsh pisze:",
    f"po 4. 1. 2027 v 9:05 odesílatel {AUTHOR} napsal:",
    f"{AUTHOR} ezt írta (időpont: 2027. jan. 4., H, 9:05):",
    f"În lun., 4 ian. 2027 la 09:05, {AUTHOR} a scris:",
    f"{AUTHOR}, 4 Oca 2027 Pzt, 09:05 tarihinde\nşunu yazdı:",
    f"Στις Δευ 4 Ιαν 2027 στις 9:05 π.μ., ο/η {AUTHOR} έγραψε:",
    f"пн, 4 янв. 2027 г. в 09:05, {AUTHOR}:",
    f"Понедельник, 4 января 2027, 9:05 +03:00 от {AUTHOR}:",
    '04.01.2027, 09:05, "Иво Марш" <ivo@example.net>:',
    "04.01.2027 09:05, Иво Марш пишет:",
    f"пн, 4 січ. 2027 р. о 09:05 {AUTHOR} пише:",
    f"{AUTHOR} 于2027年1月4日周一 09:05写道：",
    f"在 2027-01-04 09:05:00，{AUTHOR} 写道：",
    f"2027年1月4日(月) 9:05 {AUTHOR}:",
    f"2027/01/04 9:05、{AUTHOR}のメール:",
    f"2027년 1월 4일 (월) 오전 9:05, {AUTHOR}님이 작성:",
    f"Vào Th 2, 4 thg 1, 2027 vào lúc 09:05 {AUTHOR} đã viết:",
    f"Pada tanggal Sen, 4 Jan 2027 pukul 09.05 {AUTHOR} menulis:",
    f"\u202bفي الاثنين، 4 يناير 2027 في 9:05 تمت كتابة ما يلي بواسطة \u202a{AUTHOR}\u202c:\u202c",
    f"\u202bבתאריך יום ב׳, 4 בינו׳ 2027 ב-9:05 מאת \u202a{AUTHOR}\u202c:\u202c",
    f"Wiadomość napisana przez {AUTHOR} w dniu 04.01.2027, o godz. 09:05:",
    f"সোম, ৪ জানু, ২০২৭ ৯:০৫ AM তারিখে {AUTHOR} লিখেছেন:",
    "---- Ivo Marsh wrote ----",
    f"Ar Dydd Llun, 4 Ion 2027 am 09:05 {AUTHOR} ysgrifennodd:",
]
SHORT_ATTRIBUTIONS = [
    "Ivo Marsh wrote:",
    "ivo writes:",
    "27. 1. 4. 09:05에 Ivo Marsh 이(가) 쓴 글:",
    "Ivo van der Marsh wrote:",
    f"Quoting {AUTHOR}:",
    f"Zitat von {AUTHOR}:",
    f"2027/1/4 {AUTHOR}",
    f"* {AUTHOR} [2027-01-04 09:05]:",
    "On Monday 04 January 2027, Ivo Marsh wrote:",
    "On Monday, Ivo Marsh wrote:",
    "In message <1@example.net> you wrote:",
    "Quoting Ivo Marsh (2027-01-04 09:05:00)",
    "Excerpts from Ivo Marsh's message of 2027-01-04 09:05:00 +0100:",
    f"{AUTHOR} wrote in message news:1@example.net...",
]
HEADER_BLOCKS = [
    f"From: {AUTHOR}\nSent: Monday, January 4, 2027 9:05 AM\nTo: Ada\nSubject: Day",
    "________________________________\nFrom: Ivo Marsh\nSent: Monday\nTo: Ada\nSubject: Day",
    "*From:* Ivo Marsh [mailto:\nivo@example.net]\n*Sent:* 4 January 2027\n*To:* Ada\n*Subject:* Day",
    f"From: {AUTHOR}\n\nDate: 4 January 2027\n\nTo: Ada\n\nSubject: Day",
    "From: Ivo Marsh\nSent: 4 January 2027 09:05\nTo: Ada",
    f"From: {AUTHOR} To: Ada Sent: Monday, January 4, 2027 Subject: Day",
    f"Gesendet: Montag, 04. Januar 2027 um 09:05 Uhr\nVon: {AUTHOR}\nAn: Ada\nBetreff: Tag",
    f"De\u00a0: {AUTHOR}\nEnvoyé\u00a0: lundi 4 janvier 2027 09:05\nÀ\u00a0: Ada\nObjet\u00a0: Jour",
    f"发件人： {AUTHOR}\n发送时间： 2027年1月4日 9:05\n收件人： Ada\n主　题： 日期",
    f"보낸 사람: {AUTHOR}\n보낸 날짜: 2027년 1월 4일\n받는 사람: Ada\n제목: 날짜",
    f"Oddi wrth: {AUTHOR}\nAnfonwyd: 4 Ionawr 2027 09:05\nAt: ada@example.org\nPwnc: Diwrnod",
    "-----Original Message-----",
    "---- Replied Message ----",
    "‐‐‐‐‐‐‐ Original Message ‐‐‐‐‐‐‐",
    f"  Original Message  \nFrom: {AUTHOR}\nTo: Ada",
    "-------- Исходное сообщение --------",
    "------------------ 原始邮件 ------------------",
    f"----- Algne kiri -----\nSaatja: {AUTHOR}\nTeema: Päev",
]


@pytest.mark.parametrize("introduction", UNAMBIGUOUS_ATTRIBUTIONS + SHORT_ATTRIBUTIONS + HEADER_BLOCKS)
def test_collapses_marked_history(introduction):
    body = parse_text(f"{ANSWER}\n\n{introduction}\n> {QUESTION}\n")
    assert body.visible_text == ANSWER
    assert QUESTION in body.quoted_text


@pytest.mark.parametrize("introduction", UNAMBIGUOUS_ATTRIBUTIONS + HEADER_BLOCKS)
def test_collapses_unmarked_history(introduction):
    body = parse_text(f"{ANSWER}\n\n{introduction}\n\n{QUESTION}\n")
    assert body.visible_text == ANSWER
    assert QUESTION in body.quoted_text


@pytest.mark.parametrize(
    "attribution", [ATTRIBUTION, f"{AUTHOR} wrote:", f"{AUTHOR} schrieb am 4.1.2027 09:05:"]
)
@pytest.mark.parametrize(
    "last_line",
    [
        "ada@example.org",
        "Ada Byron <ada@example.org>",
        "On 7 January 2027 I am free all day long",
        "Until 7 January 2027",
    ],
)
def test_keeps_line_directly_above_attribution(last_line, attribution):
    assert parse_text(f"{last_line}\n{attribution}\n> {QUESTION}").visible_text == last_line


def test_splits_attribution_from_answer_on_same_line():
    assert parse_text(f"{ANSWER} {ATTRIBUTION}\n> {QUESTION}").visible_text == ANSWER


@pytest.mark.parametrize(
    "quote",
    [
        f"> {ATTRIBUTION}\n>\n> {QUESTION}",
        f"> {QUESTION}",
        f"{ATTRIBUTION}{QUESTION}",
        f"{ATTRIBUTION}\n| {QUESTION}\n|\n| Ivo",
        f"{ATTRIBUTION}\nIvo> {QUESTION}",
        f"{ATTRIBUTION}\n\n    {QUESTION}\n\n    Ivo",
        f"{ATTRIBUTION}\n> The poll (https://example.net/po\nll?id=7)\n> is open.",
        f"{ATTRIBUTION}\n> {'many words ' * 6}and\nthen\n> some more.",
    ],
)
def test_collapses_other_forms_of_trailing_quote(quote):
    assert parse_text(f"{ANSWER}\n\n{quote}").visible_text == ANSWER


@pytest.mark.parametrize("greeting", ["", "Hi Ivo,\n\n"])
def test_collapses_single_attributed_quote_above_answer(greeting):
    assert parse_text(f"{greeting}{ATTRIBUTION}\n> {QUESTION}\n\n{ANSWER}").visible_text == greeting + ANSWER


def test_keeps_inline_answers_with_their_quotes():
    exchange = f"{ATTRIBUTION}\n> {QUESTION}\n\n{ANSWER}\n\n> Where?\n\nHere."
    assert parse_text(f"{exchange}\n\n> Bye,\n> Ivo").visible_text == exchange


@pytest.mark.parametrize(
    "closing",
    ["Best regards,\nAda", "--\nAda", "Sent from my phone", "Ada Byron\nHead of Boats", "____\nRowing list"],
)
def test_collapses_history_above_closing(closing):
    body = parse_text(f"{ANSWER}\n\n{ATTRIBUTION}\n> {QUESTION}\n\n{closing}")
    assert body.visible_text == f"{ANSWER}\n\n{closing}"


@pytest.mark.parametrize(
    "text",
    [
        "Part one\n\n________________________________\n\nPart two",
        "Part one\n--\nPart two",
        "Notes\n\nMeeting 4 Jan 2027 09:05 with Ivo (ivo@example.net):\nBuy oars",
        f"Example\n```\n> prompt\n{ATTRIBUTION}\n-- \noutput\n```\nDoes it help?",
        "It got\n>100 views",
        f'It shows "{ATTRIBUTION}" at the top.\nWhy?',
        "My trip:\n\nFrom: Oslo\nTo: Bergen\nDate: 4 January 2027 09:05\n\nCan you meet me?",
        "Use this route.\n\nFrom: ada@example.org\nTo: ivo@example.net\n\nDoes it work?",
        "New request\n\nEmail: ivo@example.net\nName: Ivo\nDate: 4 January 2027 09:05\nMessage: Call me",
        "A question.\n\nOn 4 January 2027, the landlord wrote:\n\nPay now.\n\nWhat should I do?",
        "Hello.\n\nSend these by 4 January 2027 09:05 to <ivo@example.net>:\n\nThe keys",
        "Hello.\n\nOn 4 January 2027 at 09:05 the server sent this error:\n\nDisk full",
        "Hello.\n\nOn 4 January 2027 at 09:05 I wrote to ivo@example.net about these:\n\nThe keys",
        f"These headers look wrong:\n\nFrom: {AUTHOR}\nDate: 4 Jan 2027\nSubject: Day\n\nIs it forged?",
        "The manual says:\n\n> Never row alone.",
        "Look.\n\nHere is what Ivo wrote:\n\n> Never row alone.",
        "Try this\n\n>>> print(1)",
        f"The fix follows.\n\nFrom: {AUTHOR}\nDate: 4 Jan 2027\nSubject: [PATCH] Fix\n\nIt was wrong.",
        f"My answers are below in red.\n\n{HEADER_BLOCKS[0]}\n\n{QUESTION} {ANSWER}",
        f"Hi Ivo,\n\n{HEADER_BLOCKS[0]}\n\n{QUESTION}\n\n{ANSWER}",
        f"See inline.\n\n> {'many words ' * 6}and more\nno\n> Another point\nagreed",
        "It is a long way\n>From here it takes an hour.",
        "Hello\n-- \n" + "A line of a digest.\n" * 30,
    ],
)
def test_collapses_nothing_without_evidence(text):
    assert parse_text(text).quoted_text == ""


@pytest.mark.parametrize("text", [f"> {QUESTION}", f"{ATTRIBUTION}\n> {QUESTION}", f"-- \n{QUESTION}"])
def test_never_leaves_empty_bubble(text):
    assert QUESTION in parse_text(text).visible_text


@pytest.mark.parametrize(
    "forward",
    [
        f"---------- Forwarded message ---------\n{HEADER_BLOCKS[0]}\n\n{QUESTION}",
        f"-------- Пересылаемое сообщение --------\n04.01.2027, 09:05, {AUTHOR}:\n\n{QUESTION}",
        f"> Begin forwarded message:\n>\n> From: {AUTHOR}\n> Subject: Day\n>\n> {QUESTION}",
    ],
)
def test_keeps_forwarded_content(forward):
    assert QUESTION in parse_text(f"For you.\n\n{forward}").visible_text


def test_collapses_untrimmed_history_above_disclaimer():
    body = parse_text(
        f"{ANSWER}\n\n{ATTRIBUTION}\n> {QUESTION}\n> Regards,\n> Ivo\n\nThis mail is confidential."
    )
    assert body.visible_text == f"{ANSWER}\n\nThis mail is confidential."


@pytest.mark.parametrize("prefix", ["FW:", "EXTERNAL: FW:", "[ext] [list] Fw:", "Továbbítás:", "轉發："])
def test_recognizes_outlook_forward_by_subject(prefix):
    body = parse_text(f"For you.\n\n{HEADER_BLOCKS[0]}\n\n{QUESTION}", f"Subject: {prefix} Day")
    assert QUESTION in body.visible_text


@pytest.mark.parametrize(
    ("labels", "is_forward"),
    [(("Fra", "Sendt", "Emne"), True), (("Lähettäjä", "Lähetetty", "Aihe"), False)],
    ids=["Danish", "Finnish"],
)
def test_interprets_the_prefix_vs_by_the_language_of_the_header_block(labels, is_forward):
    header_block = "{}: {author}\n{}: 4.1.2027 09:05\n{}: Day".format(*labels, author=AUTHOR)
    body = parse_text(f"{ANSWER}\n\n{header_block}\n\n{QUESTION}", "Subject: VS: Day")
    assert (QUESTION in body.visible_text) == is_forward


def test_collapses_signature_after_delimiter():
    body = parse_text(f"{ANSWER}\n\n-- \nAda Byron")
    assert (body.visible_text, body.quoted_text) == (ANSWER, "--\nAda Byron")


def test_keeps_postscript_below_signature():
    assert (
        parse_text(f"{ANSWER}\n-- \nAda\n\nP.S. Bring oars.").visible_text == f"{ANSWER}\n\nP.S. Bring oars."
    )


def test_keeps_text_far_below_signature():
    assert parse_text(f"{ANSWER}\n-- \nAda\n\n\nBring oars.").visible_text == f"{ANSWER}\n\nBring oars."


def test_snippet_has_only_new_text():
    assert parse_text(f"{ATTRIBUTION}\n> {QUESTION}\n{ANSWER}\n> Where?\nHere.").snippet == f"{ANSWER} Here."


@pytest.mark.parametrize(
    "notice",
    [
        "Please see below.",
        "See my notes in green.",
        "Inline.",
        "Hi Ivo!",
        "Le mie risposte sono sotto.",
        "Odpowiedzi poniżej.",
        "Отвечаю ниже.",
        "インラインで回答します。",
    ],
)
def test_keeps_answers_inside_unmarked_history(notice):
    assert ANSWER in parse_text(f"{notice}\n\n{HEADER_BLOCKS[0]}\n\n{QUESTION}\n{ANSWER}").visible_text


@pytest.mark.parametrize(
    ("fields", "is_visible"),
    [
        (["Subject: New inquiry"], True),
        (["Subject: AW: New inquiry"], False),
        (["Subject: New inquiry", "In-Reply-To: <1@example.net>"], False),
    ],
)
def test_header_block_starts_history_only_in_reply(fields, is_visible):
    body = parse_text(f"Contact form\n\nFrom: {AUTHOR}\nSubject: Day\n\n{QUESTION}", *fields)
    assert (QUESTION in body.visible_text) is is_visible
