"""PDFs in Sahul's look that are right in every Indian script.

Rendering takes a few tenths of a second of CPU, so run it with `asyncio.to_thread`.
"""

import unicodedata
from io import BytesIO
from itertools import product
from pathlib import Path

import segno
from fpdf import FPDF, Align, XPos, YPos
from fpdf.fonts import TTFFont

PDF_MEDIA_TYPE = "application/pdf"

A4 = (210, 297)
A5 = (148, 210)

PRIMARY_COLOR = "#D23C0A"
TEXT_COLOR = "#1A1D26"
MUTED_COLOR = "#4B5563"
SUCCESS_COLOR = "#166534"
DANGER_COLOR = "#B91C1C"
DIVIDER_COLOR = "#D1D5DB"

_DIRECTORY = Path(__file__).parent
_BASE_FAMILY = "NotoSans"
# Keyed by the first word of a character's Unicode name.
_FAMILY_BY_SCRIPT = {
    "ARABIC": "NotoSansArabic",
    "BENGALI": "NotoSansBengali",
    "DEVANAGARI": "NotoSansDevanagari",
    "GUJARATI": "NotoSansGujarati",
    "GURMUKHI": "NotoSansGurmukhi",
    "KANNADA": "NotoSansKannada",
    "MALAYALAM": "NotoSansMalayalam",
    "MEETEI": "NotoSansMeeteiMayek",
    "OL": "NotoSansOlChiki",
    "ORIYA": "NotoSansOriya",
    "TAMIL": "NotoSansTamil",
    "TELUGU": "NotoSansTelugu",
}
_JOINERS = "\u200c\u200d"
# Lengths are millimetres, and font sizes are points.
_MARGIN = 14
_BANNER_HEIGHT = 22
_LINE_HEIGHT_PER_POINT = 0.55
_LABEL_WIDTH_SHARE = 0.38


class PdfDocument(FPDF):
    """A document whose first page starts with a banner. Every FPDF method works on any script."""

    def __init__(self, title: str, page_size: tuple[int, int] = A4) -> None:
        super().__init__(format=page_size)
        self._script_families: list[str] = []
        self._last_fallback_font: str | None = None
        # Without this, "{nb}" in a user's text would become the page count.
        self.alias_nb_pages("")
        self.set_title(title)
        self.set_margin(_MARGIN)
        self.set_text_shaping(True)
        self._add_family(_BASE_FAMILY)
        # FPDF shapes each font's text apart, so a joiner set in the base font would split its word.
        for font, joiner in product(self.fonts.values(), _JOINERS):
            if isinstance(font, TTFFont):
                del font.cmap[ord(joiner)]
        self.add_page()
        self._add_banner(title)

    def _add_family(self, family: str) -> None:
        self.add_font(family, "", _DIRECTORY / "fonts" / f"{family}-Regular.ttf")
        self.add_font(family, "B", _DIRECTORY / "fonts" / f"{family}-Bold.ttf")

    def normalize_text(self, text: str) -> str:
        """FPDF passes all text through here. Fonts load on first use, as each one is slow."""
        for character in text:
            family = _FAMILY_BY_SCRIPT.get(unicodedata.name(character, "").split(" ")[0])
            if family and family not in self._script_families:
                self._add_family(family)
                self._script_families.append(family)
                self.set_fallback_fonts(self._script_families, exact_match=False)
        return super().normalize_text(text)

    def get_fallback_font(self, char: str, style: str = "") -> str | None:
        """A joiner takes the font of the letter before it."""
        if char not in _JOINERS:
            self._last_fallback_font = super().get_fallback_font(char, style)
        return self._last_fallback_font

    def set_text_style(self, size: float, *, bold: bool = False, color: str = TEXT_COLOR) -> float:
        """Return the line height for `size`, which leaves room for Indic vowel signs."""
        self.set_font(_BASE_FAMILY, "B" if bold else "", size)
        self.set_text_color(color)
        return size * _LINE_HEIGHT_PER_POINT

    def _add_banner(self, title: str) -> None:
        self.set_fill_color(PRIMARY_COLOR)
        self.rect(0, 0, self.w, _BANNER_HEIGHT, style="F")
        self.image(_DIRECTORY / "logo.svg", x=_MARGIN - 2, y=5, h=12)
        self.set_xy(_MARGIN + 9, 0)
        self.set_text_style(17, bold=True, color="#FFFFFF")
        self.cell(h=_BANNER_HEIGHT, text="Sahul")
        self.set_text_style(12, bold=True, color="#FFFFFF")
        self.cell(w=0, h=_BANNER_HEIGHT, text=title, align=Align.R)
        self.set_y(_BANNER_HEIGHT + 6)

    def add_text(
        self,
        text: str,
        *,
        size: float = 10,
        bold: bool = False,
        color: str = TEXT_COLOR,
        align: Align = Align.L,
    ) -> None:
        """Add a paragraph that wraps at the right margin."""
        line_height = self.set_text_style(size, bold=bold, color=color)
        self.multi_cell(0, line_height, text, align=align, new_x=XPos.LMARGIN, new_y=YPos.NEXT)

    def add_detail_row(self, label: str, value: str) -> None:
        """Add `label` on the left and `value` in bold on the right. Both wrap."""
        line_height = self.set_text_style(10, color=MUTED_COLOR)
        if self.will_page_break(2 * line_height):
            self.add_page()
        top = self.y
        self.multi_cell(self.epw * _LABEL_WIDTH_SHARE, line_height, label, align=Align.L)
        label_bottom, label_page = self.y, self.page
        self.y = top
        self.add_text(value, bold=True, align=Align.R)
        self.set_y((max(label_bottom, self.y) if self.page == label_page else self.y) + 1)

    def add_divider(self) -> None:
        self.set_draw_color(DIVIDER_COLOR)
        self.line(self.l_margin, self.y + 3, self.w - self.r_margin, self.y + 3)
        self.ln(6)

    def add_qr_code(self, url: str, caption: str, size: float = 28) -> None:
        """Add a QR code of `url`, which is also a link, with `caption` beside it."""
        if self.will_page_break(size):
            self.add_page()
        image = BytesIO()
        segno.make(url, error="m").save(image, kind="png", scale=8, border=0)
        top = self.y
        self.image(image, x=self.l_margin + 1, y=top, w=size, link=url)
        self.set_xy(self.l_margin + size + 6, top + size / 4)
        self.add_text(caption, color=MUTED_COLOR)
        self.set_y(top + size)

    def render_bytes(self) -> bytes:
        return bytes(self.output())
