from fastapi import APIRouter, Request

from sahul.auth import otp, service
from sahul.auth.dependencies import CurrentUser
from sahul.auth.schemas import OtpRequest, OtpResponse, OtpVerificationRequest, SignInResponse
from sahul.core.dependencies import RequestContext, get_client_address
from sahul.core.translation import get_request_language
from sahul.users.queries import get_account

router = APIRouter(tags=["auth"])


@router.post("/auth/otp/request")
async def request_otp(context: RequestContext, request: Request, body: OtpRequest) -> OtpResponse:
    await otp.send_code(context, body.phone, get_request_language(), get_client_address(request))
    return OtpResponse(resend_after_seconds=otp.RESEND_DELAY.seconds)


@router.post("/auth/otp/verify")
async def verify_otp(context: RequestContext, body: OtpVerificationRequest) -> SignInResponse:
    user_id, token = await service.sign_in(context, body.phone, body.code, get_request_language())
    return SignInResponse(token=token, user=await get_account(context, user_id))


@router.post("/auth/sign-out", status_code=204)
async def sign_out(context: RequestContext, user: CurrentUser) -> None:
    await service.sign_out(context, user)
