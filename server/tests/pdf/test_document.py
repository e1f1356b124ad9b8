from io import BytesIO

from pypdf import PdfReader

from sahul.pdf.document import PdfDocument

NAME_BY_SCRIPT = {
    "Arabic": "عمران",
    "Bengali": "চক্রবর্তী",
    "Devanagari": "त्रिपाठी",
    "Gujarati": "કૃષ્ણ",
    "Gurmukhi": "ਪ੍ਰੀਤਮ",
    "Kannada": "ಲಕ್ಷ್ಮೀ",
    "Malayalam": "ശ്രീജ",
    "MeeteiMayek": "ꯃꯤꯇꯩ",
    "OlChiki": "ᱥᱚᱨᱮᱱ",
    "Oriya": "ଶ୍ରୀକାନ୍ତ",
    "Tamil": "முருகன்",
    "Telugu": "శ్రీనివాస్",
}


def render_page(text):
    document = PdfDocument("Title")
    document.add_text(text, bold=True)
    return PdfReader(BytesIO(document.render_bytes())).pages[0]


def list_fonts(page):
    return [font.get_object() for font in page["/Resources"]["/Font"].values()]


def test_every_script_is_set_in_its_own_bold_font():
    page = render_page(" ".join(NAME_BY_SCRIPT.values()))

    font_names = {font["/BaseFont"].split("+")[1] for font in list_fonts(page)}
    assert font_names >= {f"NotoSans{script}Bold" for script in NAME_BY_SCRIPT}


def test_a_joiner_shapes_with_its_word():
    page = render_page("दर्\u200dया")

    # The Marathi eyelash ra is one glyph for र, the virama and the joiner.
    assert any(b"<0930094D200D>" in font["/ToUnicode"].get_data() for font in list_fonts(page))


def test_the_page_count_alias_stays_text():
    assert "Site {nb}" in render_page("Site {nb}").extract_text()
