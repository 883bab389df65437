from fanfold.checkout.quote_schemas import Quote
from fanfold.checkout.schemas import QuoteChangedResponse
from fanfold.core.errors import ConflictError, InvalidInputError, ServiceUnavailableError


class QuoteChangedError(ConflictError):
    """The cart cannot be bought as the buyer saw it. The response carries the current quote."""

    code = "total_changed"
    message = "The total has changed. Check it and pay again."

    def __init__(self, quote: Quote) -> None:
        if quote.problem is not None:
            self.code = quote.problem.code
            self.message = quote.problem.message
        self.quote = quote
        super().__init__()

    def to_response(self) -> QuoteChangedResponse:
        return QuoteChangedResponse(
            code=self.code, message=self.message, field_errors={}, quote=self.quote
        )


class IdempotencyKeyReusedError(InvalidInputError):
    code = "idempotency_key_reused"
    message = "This order was already sent with other details. Check My Orders first."


class SepaUnavailableError(InvalidInputError):
    code = "payment_method_unavailable"

    def __init__(self, reason: str) -> None:
        super().__init__(reason, field_errors={"paymentMethod": reason})


class PaymentServiceUnavailableError(ServiceUnavailableError):
    code = "payment_service_unavailable"
    message = "We can't reach the payment service. Try again in a moment."
