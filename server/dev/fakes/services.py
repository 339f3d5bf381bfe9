from dataclasses import dataclass, field

from dev.fakes.mail import FakeMailer
from dev.fakes.receipts import FakeReceiptVerifier
from dev.fakes.weather import FakeWeatherService
from firstlot.services import Services


@dataclass(frozen=True)
class Fakes:
    mailer: FakeMailer = field(default_factory=FakeMailer)
    weather: FakeWeatherService = field(default_factory=FakeWeatherService)

    def create_services(self) -> Services:
        return Services(
            mailer=self.mailer,
            weather_client=self.weather.create_client(),
            receipt_verifier=FakeReceiptVerifier(),
        )
