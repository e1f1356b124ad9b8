import asyncio

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from sahul.auth.dependencies import CurrentMember
from sahul.core.dependencies import PathId, RequestContext
from sahul.core.translation import get_request_language
from sahul.payments.receipt_queries import find_public_receipt, get_receipt_response
from sahul.payments.receipt_rendering import render_public_page, render_receipt_pdf
from sahul.payments.schemas import ReceiptResponse
from sahul.pdf.document import PDF_MEDIA_TYPE

router = APIRouter()

PUBLIC_PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


class PdfResponse(Response):
    media_type = PDF_MEDIA_TYPE


@router.get("/payments/{id}/receipt")
async def get_receipt(
    context: RequestContext, user: CurrentMember, payment_id: PathId
) -> ReceiptResponse:
    return await get_receipt_response(context, user, payment_id)


@router.get("/payments/{id}/receipt.pdf", response_class=PdfResponse)
async def download_receipt(
    context: RequestContext, user: CurrentMember, payment_id: PathId
) -> PdfResponse:
    receipt = await get_receipt_response(context, user, payment_id)
    # Returns the connection to the pool for the time that rendering takes.
    await context.commit()
    content = await asyncio.to_thread(render_receipt_pdf, receipt, get_request_language())
    disposition = f'attachment; filename="{receipt.receipt_no}.pdf"'
    return PdfResponse(content, headers={"Content-Disposition": disposition})


@router.get("/r/{public_token}", include_in_schema=False)
async def show_public_receipt(context: RequestContext, public_token: str) -> HTMLResponse:
    receipt = await find_public_receipt(context, public_token)
    page = render_public_page(receipt, get_request_language())
    return HTMLResponse(page, 200 if receipt else 404, PUBLIC_PAGE_HEADERS)
