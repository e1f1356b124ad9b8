"""A receipt as a PDF, and as the public page behind its QR code."""

from datetime import date

from fpdf import Align
from jinja2 import Environment, PackageLoader

from sahul.core.clock import get_india_date
from sahul.core.translation import Language, format_date, format_datetime, format_money, translate
from sahul.payments.models import PaymentStatus
from sahul.payments.schemas import PublicReceipt, ReceiptResponse
from sahul.pdf.document import A5, DANGER_COLOR, MUTED_COLOR, SUCCESS_COLOR, PdfDocument

_TEMPLATES = Environment(loader=PackageLoader("sahul.payments"), autoescape=True)


def _list_details(receipt: ReceiptResponse, language: Language) -> dict[str, str]:
    """Return the receipt's rows, keyed by the message of their label."""
    details = {
        "receipt.number": receipt.receipt_no,
        "receipt.paidTo": receipt.worker_name,
        "receipt.paidBy": receipt.seeker_name,
        "receipt.method": translate(language, f"method.{receipt.method}"),
        "receipt.site": receipt.site_name,
        "receipt.work": translate(language, f"skill.{receipt.role}"),
        "receipt.period": format_period(language, receipt.start_date, receipt.end_date),
        "receipt.fullDays": str(receipt.present_days),
        "receipt.halfDays": str(receipt.half_days),
        "receipt.rate": format_money(receipt.rate_per_day),
    }
    if receipt.advance_amount:
        return details | {"receipt.advance": format_money(receipt.advance_amount)}
    return details | {"receipt.stillDue": format_money(receipt.amount_due)}


def format_period(language: Language, start_date: date, end_date: date) -> str:
    return " – ".join(
        format_date(language, day, "d MMM y") for day in sorted({start_date, end_date})
    )


def render_receipt_pdf(receipt: ReceiptResponse, language: Language) -> bytes:
    document = PdfDocument(translate(language, "receipt.title"), page_size=A5)
    document.add_text(
        translate(language, f"receipt.status.{receipt.status}"),
        size=11,
        bold=True,
        color=SUCCESS_COLOR if receipt.status == PaymentStatus.PAID else DANGER_COLOR,
        align=Align.C,
    )
    document.add_text(format_money(receipt.amount), size=28, bold=True, align=Align.C)
    document.add_text(format_datetime(language, receipt.paid_at), color=MUTED_COLOR, align=Align.C)
    document.add_divider()
    for label_key, value in _list_details(receipt, language).items():
        document.add_detail_row(translate(language, label_key), value)
    document.add_divider()
    document.add_qr_code(receipt.verification_url, translate(language, "receipt.proof"))
    return document.render_bytes()


def render_public_page(receipt: PublicReceipt | None, language: Language) -> str:
    """Render the page of `receipt`, or the page that says that there is none."""
    headline_key, details = "receipt.unknown", {}
    is_valid = receipt is not None and receipt.status == PaymentStatus.PAID
    if receipt:
        headline_key = "receipt.genuine" if is_valid else f"receipt.status.{receipt.status}"
        details = {
            "receipt.number": receipt.receipt_no,
            "receipt.date": format_date(language, get_india_date(receipt.paid_at), "d MMM y"),
            "receipt.paidTo": receipt.worker_name,
            "receipt.paidBy": receipt.seeker_name,
        }
    return _TEMPLATES.get_template("receipt.html").render(
        language=language,
        title=translate(language, "receipt.title"),
        headline=translate(language, headline_key),
        is_valid=is_valid,
        amount=receipt and format_money(receipt.amount),
        details={translate(language, key): value for key, value in details.items()},
    )
