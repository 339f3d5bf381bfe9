"""The outside services that an entry point hands to `create_app`."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from firstlot.mail.mailer import Mailer
from firstlot.plans.receipts import ReceiptVerifier
from firstlot.weather.client import WeatherClient


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    # `None` leaves every session unadjusted.
    weather_client: WeatherClient | None
    # `None` makes purchases unavailable.
    receipt_verifier: ReceiptVerifier | None


async def _get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


AppServices = Annotated[Services, Depends(_get_services)]
