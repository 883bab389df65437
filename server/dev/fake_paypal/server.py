from flask import Flask


class FakePayPalServer:
    """A local stand-in for PayPal's REST API. The caller serves `app`."""

    def __init__(self, webhook_url: str | None = None) -> None:
        self.app = Flask(__name__)
        self.webhook_url = webhook_url

    def reset_state(self) -> None:
        """Forget everything that earlier requests created."""
