"""The words that clients put around a quote. A word alone is never evidence; it confirms a structure."""

import re


def _compile_alternatives(template: str, alternatives: str) -> re.Pattern[str]:
    """Insert `alternatives`, which "|" or a line break separates, for the "%s" of `template`."""
    return re.compile(template % "|".join(map(str.strip, alternatives.strip().splitlines())), re.IGNORECASE)


WRITING_VERB = _compile_alternatives(
    r"\b(?:%s)(?!\w)|写道|寫道|書きました|のメッセージ|のメール|작성|쓴 글|เขียนว่า|लिखा",
    r"""
    wrote|writes|(?:sent|said)(?=:$)|^quoting|^excerpts from|a écrit|schrieb|schreibt|geschrieben|zitat von
    schreef|(?:het volgende )?geschreven|citeren
    escribió|escreveu|va escriure|ha escrit|ha scritto|scrisse|a scris|skrev|skriver|skrifaði|kirjoitti
    kirjutas|rašė|rakstīja|napisał(?:a|\(-?a\))?|pisze|nap[ií]?sal(?:a|\(a\))?|napisao(?:/la)?|írta|yazdı
    ^wiadomość napisana przez|^hau idatzi du
    έγραψε|(?:на)?писал(?:а|\(а\))?|пишет|пише|написав|написа|đã viết|menulis|كتب|نوشت|כתבה?|מאת
    """,
)
# The words that precede the date at the start of an attribution.
DATE_PREPOSITION = (
    r"(?:On|At|Le|Am|El|Il|Em|No dia|Op|Den|På|Pe|Dne|Dňa|Dnia|W dniu|In data|În|Στις|Vào|Pada|在)"
)

FIELD_LABELS = {
    "from": _compile_alternatives(
        "%s",
        """
        from|von|de|da|van|fra|från|frá|od|от|от кого|отправитель|від|від кого|expéditeur|mittente|nadawca
        remitente|lähettäjä|saatja|feladó|kimden|gönderen|de la|šalje|nuo|από|từ|dari|จาก|من|מאת
        发件人|寄件者|寄件人|差出人|送信元|送信者|보낸 ?사람
        """,
    ),
    "date": _compile_alternatives(
        "%s",
        """
        date|sent|datum|gesendet|envoyé(?: le)?|message du|fecha|enviad[oa]s?(?: el| em)?|data|dată|inviato
        verzonden|dato|sendt|skickat|wysłano|wysłane|odesláno|odoslané|dátum|elküldve|lähetetty|päivämäärä
        päiväys|tarih|gönderildi|trimis|poslano|дата|отправлено|надіслано|відправлено|изпратено|ημερομηνία
        στάλθηκε|đã gửi|ngày|tanggal|dikirim|ส่ง|تاريخ الإرسال|التاريخ|נשלח|תאריך
        发送时间|时间|日期|寄件日期|傳送時間|送信日時|日付|日時|보낸 ?날짜|날짜
        """,
    ),
    "to": _compile_alternatives(
        "%s",
        """
        to|cc|reply-to|an|kopie|à|a|pour|copie à|para|aan|til|till|kopia|do|adresat|komu|címzett
        vastaanottaja|kime|către|prima|кому|копия|до|προς|đến|kepada|ถึง|إلى|אל
        收件人|收件者|抄送|宛先|送信先|받는 ?사람
        """,
    ),
    "subject": _compile_alternatives(
        "%s",
        """
        subject|betreff|objet|sujet|asunto|assunto|oggetto|onderwerp|emne|ämne|temat|předmět|predmet|tárgy
        aihe|teema|konu|subiect|tema|тема|относно|θέμα|chủ đề|subjek|perihal|เรื่อง|الموضوع|נושא
        主题|主旨|主題|件名|제목
        """,
    ),
}

ORIGINAL_MESSAGE = _compile_alternatives(
    "%s",
    r"""
    (?:original|reply|quoted)[ -]?(?:message|e?-?mail|appointment|nachricht|meddelande)|reply above this line
    replied message|(?:ursprüngliche|antwort) (?:nachricht|mitteilung)|(?:message|e?-?mail) d.origine
    (?:message|mensaje|mensagem|messaggio|missatge|mesaj|mail) original|(?:oorspronkelijk|origineel) bericht
    op{1,2}rin[dn]elig \w+|ursprungligt meddelande|alkuperäinen viesti|eredeti üzenet|p[ůô]vodn[íá] \w+
    wiadomość oryginalna|oryginalna wiadomość|(?:orijinal|özgün) (?:mesaj|ileti)|αρχικό μήνυμα|pesan asli
    исходное сообщение|(?:вихідне|оригінальне) повідомлення
    原始邮件|原始郵件|回复的原邮件|元のメッセージ|원본 메
    """,
)
FORWARDED_MESSAGE = _compile_alternatives(
    "%s",
    """
    forwarded|weitergeleitet|transféré|réexpédié|reenviad|encaminhad|inoltrato|doorgestuurd|videresend
    vidarebefordra|välitetty|edelleenlähetetty|przekazan|přeposlan|preposlan|továbbított|redirecționat
    proslijeđen|[iİ]letilen|προωθημένο|перес[иы]?ла|переадресован|перенаправлен|chuyển tiếp|diteruskan
    转发|轉寄|転送|전달
    """,
)
SUBJECT_TEMPLATE = r"(?:\[[^\]]*\]:? *|ext(?:ernal)?: *)*\[?(?:%s) ?[:：]"
FORWARD_SUBJECT = _compile_alternatives(
    SUBJECT_TEMPLATE,
    "fwd?|wg|trs?|rv|enc|i|vb|vl|fs|pd|doorst|továbbítás|[iİ]lt|πρθ|пересл|הועבר|转发|轉寄|轉發|転送|전달",
)
# "VS:" marks a forward in Danish and Norwegian, and a reply in Finnish.
AMBIGUOUS_SUBJECT = _compile_alternatives(SUBJECT_TEMPLATE, "vs")
FINNISH_MARKER = _compile_alternatives("%s", "lähettäjä|alkuperäinen viesti|kirjoitti")
ANSWER_WORD = _compile_alternatives(
    r"\b(?:%s)\b",
    r"""
    answer(?:s|ed)?|comments|responses?|responded|repl(?:y|ies|ied)|my (?:notes|feedback|thoughts|remarks)
    antworten|kommentare|anmerkungen|réponses|commentaires|remarques|respuestas|respostas|respondo
    coment[aá]rios|risposte|rispondo|commenti|antwoorden|opmerkingen|odpowiedzi|odpovědi|svar|kommentarer
    vastaukset|ответы|отвечаю|комментарии|відповіді
    """,
)
POSITION_WORD = _compile_alternatives(
    r"\b(?:%s)\b",
    r"""
    in-?line|below|embedded|next to (?:each|your)|in (?:red|blue|green|purple|bold|italics|caps)|unten|im text
    in (?:rot|blau|grün)|ci-dessous|dans le texte|en (?:rouge|bleu|vert|rojo|azul|verde)|abajo|abaixo
    entre líneas|em (?:vermelho|azul)|sotto|in (?:rosso|blu)|hieronder|in het rood|poniżej|níže|nedan
    neden(?:for|under)|alla olevassa|ниже|в тексте|по тексту|нижче
    """,
)
# The author announces answers inside history that has no quote markers.
INLINE_ANSWER_NOTICE = _compile_alternatives(
    "%s",
    rf"""
    {ANSWER_WORD.pattern} (?:\w+ ){{0,3}}{POSITION_WORD.pattern}|(?:^|[,.] )in-?line(?:[.!]|$)
    \b(?:see|siehe|voir|ver|vedi|zie|см\.?) {POSITION_WORD.pattern}
    インラインで|インラインにて|[见見]下文|[红紅蓝藍]色字[体體]
    """,
)
SALUTATION = re.compile(r"(?:Hi|Hello|Hey|Dear|Hallo|Bonjour|Hola|Ciao|Olá|Hoi|Hej) [A-Z]\w+!?")
SIGN_OFF = _compile_alternatives(
    r"(?:%s)(?:[,.!]|$)|sent (?:from|with|via) ",
    r"""
    (?:(?:best|kind|warm) )?regards|best(?: wishes)?|cheers|(?:many )?thanks|sincerely
    (?:\w+ ){0,2}grü(?:ß|ss)en?|gruß|cordialement|saludos|saluti|(?:met vriendelijke )?groet(?:en)?
    с уважением
    """,
)
