"""The production entry: `uvicorn --factory firstlot.production:create_production_app`."""

from fastapi import FastAPI

from firstlot.app import create_app
from firstlot.kit.garbage_collection import configure_garbage_collector
from firstlot.kit.logs import configure_logging
from firstlot.mail.mailer import SmtpMailer
from firstlot.services import Services
from firstlot.settings import ServiceSettings, Settings
from firstlot.weather.client import WeatherClient


def create_services(settings: ServiceSettings) -> Services:
    weather_client = (
        WeatherClient(str(settings.weather_url), api_key=settings.weather_api_key)
        if settings.weather_url
        else None
    )
    return Services(
        mailer=SmtpMailer(settings), weather_client=weather_client, receipt_verifier=None
    )


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(Settings(), create_services(ServiceSettings()))
    configure_garbage_collector()
    return app
