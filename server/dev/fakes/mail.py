import re

from dev.fakes.faults import FaultMode, hang_forever
from firstlot.kit.schemas import Schema
from firstlot.mail.mailer import Mail

CODE_PATTERN = re.compile(r"^Your \w+ code: (\S+)$", re.MULTILINE)


class InboxMessage(Schema):
    to: str
    subject: str
    text: str
    code: str | None


class FakeMailer:
    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.mode: FaultMode = "ok"
        self._messages: list[InboxMessage] = []

    async def send_mail(self, mail: Mail) -> None:
        if self.mode == "hang":
            await hang_forever()
        if self.mode == "fail":
            raise ConnectionRefusedError("The fake mailer is set to fail")
        match = CODE_PATTERN.search(mail.text)
        self._messages.append(
            InboxMessage(
                to=mail.to, subject=mail.subject, text=mail.text, code=match[1] if match else None
            )
        )

    def list_messages(self, to: str | None = None) -> list[InboxMessage]:
        """Return the delivered messages, newest first."""
        return [
            message
            for message in reversed(self._messages)
            if to is None or message.to == to.strip().lower()
        ]
