"""Creates the files that demo messages attach."""

from functools import cache

from fpdf import FPDF

from dev.demo.data_files import load_data
from dev.demo.pictures import PICTURES, draw_picture


def render_pdf(
    issuer: str, title: str, rows: list[list[str]], note: str, picture: str | None = None
) -> bytes:
    pdf = FPDF()
    pdf.set_margin(22)
    pdf.add_page()
    pdf.set_text_color(18, 48, 74)
    pdf.set_draw_color(205, 215, 225)
    pdf.set_font("Helvetica", size=11)
    pdf.write(8, f"{issuer.upper()}\n")
    pdf.set_font(style="B", size=24)
    pdf.write(16, f"{title}\n")
    if picture:
        pdf.image(draw_picture(picture), w=pdf.epw)
    pdf.ln(6)
    pdf.set_font(size=12)
    with pdf.table(borders_layout="HORIZONTAL_LINES", line_height=11, text_align=("LEFT", "RIGHT")) as table:
        for row in rows:
            table.row(row)
    pdf.write(20, note)
    return bytes(pdf.output())


@cache
def create_attachment(filename: str) -> bytes:
    if filename in PICTURES:
        return draw_picture(filename)
    document = load_data("documents.yaml")[filename]
    return document.encode() if isinstance(document, str) else render_pdf(**document)
