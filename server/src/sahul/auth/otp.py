"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta
from math import ceil

import structlog
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from sahul.adapters.sms import SmsError
from sahul.auth.models import OtpChallenge
from sahul.core.context import Context
from sahul.core.errors import DomainError, RateLimitError, UnavailableError
from sahul.core.rate_limits import consume_rate_limit
from sahul.core.translation import Language, translate

logger = structlog.get_logger()

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=30)
SEND_WINDOW = timedelta(hours=1)
MAX_SENDS_PER_WINDOW = 5
MAX_WRONG_TRIES = 5
LOCK_DURATION = timedelta(minutes=15)
CHALLENGE_RETENTION = timedelta(days=1)


def _calculate_digest(context: Context, text: str) -> str:
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()


def _count_minutes(duration: timedelta) -> int:
    return ceil(duration / timedelta(minutes=1))


async def _lock_challenge(context: Context, phone: str) -> OtpChallenge:
    phone_digest = _calculate_digest(context, phone)
    statement = (
        insert(OtpChallenge)
        .values(phone_digest=phone_digest, expires_at=context.now)
        .on_conflict_do_update(index_elements=["phone_digest"], set_={"phone_digest": phone_digest})
        .returning(OtpChallenge)
        .execution_options(populate_existing=True)
    )
    return (await context.session.scalars(statement)).one()


def _check_not_locked(context: Context, challenge: OtpChallenge) -> None:
    if challenge.locked_until and challenge.locked_until > context.now:
        remaining_minutes = _count_minutes(challenge.locked_until - context.now)
        raise RateLimitError("otp_locked", count=remaining_minutes)


def _record_send(context: Context, challenge: OtpChallenge) -> None:
    now = context.now
    send_times = [time for time in challenge.send_times if abs(now - time) < SEND_WINDOW]
    if len(send_times) >= MAX_SENDS_PER_WINDOW:
        remaining_minutes = _count_minutes(send_times[0] + SEND_WINDOW - now)
        raise RateLimitError("otp_request_limit", count=remaining_minutes)
    if send_times and abs(now - send_times[-1]) < RESEND_DELAY:
        raise RateLimitError("otp_resend_too_soon")
    challenge.send_times = [*send_times, now]


async def send_code(context: Context, phone: str, language: Language, address: str) -> None:
    """Replace the code of `phone` and send it by SMS. `address` is the caller's IP address."""
    await consume_rate_limit(context, "otp_request_per_address", address)
    challenge = await _lock_challenge(context, phone)
    _check_not_locked(context, challenge)
    _record_send(context, challenge)

    code = f"{secrets.randbelow(1_000_000):06d}"
    challenge.code_digest = _calculate_digest(context, f"{phone}:{code}")
    challenge.expires_at = context.now + CODE_LIFETIME
    # A slow SMS gateway must hold no row lock and no connection.
    await context.commit()

    try:
        text = translate(language, "sms.otp", code=code)
        await context.adapters.sms.send_sms(phone, text, language)
    except SmsError as error:
        logger.error("SMS not sent", reason=str(error))
        raise UnavailableError("sms_unavailable") from None


async def verify_code(context: Context, phone: str, code: str) -> None:
    """Consume the code of `phone`, or raise the reason why `code` is refused."""
    challenge = await _lock_challenge(context, phone)
    _check_not_locked(context, challenge)
    if challenge.code_digest is None or challenge.expires_at <= context.now:
        raise DomainError("otp_expired", field="code")

    if hmac.compare_digest(challenge.code_digest, _calculate_digest(context, f"{phone}:{code}")):
        challenge.code_digest = None
        challenge.wrong_try_count = 0
        return

    challenge.wrong_try_count += 1
    remaining_try_count = MAX_WRONG_TRIES - challenge.wrong_try_count
    if remaining_try_count == 0:
        challenge.locked_until = context.now + LOCK_DURATION
        challenge.code_digest = None
        challenge.wrong_try_count = 0
    # The wrong try must outlive the error.
    await context.commit()
    _check_not_locked(context, challenge)
    raise DomainError("otp_wrong", field="code", count=remaining_try_count)


async def delete_old_challenges(context: Context) -> None:
    await context.session.execute(
        delete(OtpChallenge).where(OtpChallenge.expires_at < context.now - CHALLENGE_RETENTION)
    )
