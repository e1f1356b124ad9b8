from sahul.core.errors import DomainError
from sahul.core.schemas import ErrorResponse
from sahul.core.translation import Language


class ConsoleError(DomainError):
    """A refusal that only agents see. The console is in English, so it needs no catalog."""

    status_code = 409

    def __init__(self, message: str) -> None:
        super().__init__("console_refusal")
        self.message = message

    def build_response(self, language: Language) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message)


class ConsoleAccessError(ConsoleError):
    status_code = 403
