import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from functools import partial

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from firstlot.api import create_api
from firstlot.files import DELETE_FILES_JOB, delete_files
from firstlot.jobs.runner import JobRunner
from firstlot.jobs.service import JobEnqueued
from firstlot.kit.database import ConnectionPool
from firstlot.kit.error_handlers import register_error_handlers
from firstlot.kit.events import EventBus
from firstlot.kit.logs import RequestLogMiddleware
from firstlot.kit.request_body import RequestBodyMiddleware
from firstlot.live.server import LiveServer
from firstlot.mail.service import SEND_MAIL_JOB, send_mail
from firstlot.rate_limits.service import RateLimitStore
from firstlot.services import Services
from firstlot.settings import Settings
from firstlot.weather.service import FETCH_WEATHER_JOB, fetch_session_weather

RESPONSE_COMPRESSION_LEVEL = 3


def create_app(settings: Settings, services: Services) -> FastAPI:
    pool = ConnectionPool(settings.database_url)
    rate_limit_store = RateLimitStore(settings)
    job_runner = JobRunner(
        pool,
        settings,
        {
            SEND_MAIL_JOB: partial(send_mail, services.mailer),
            FETCH_WEATHER_JOB: partial(fetch_session_weather, pool, services.weather_client),
            DELETE_FILES_JOB: partial(delete_files, settings.file_directory),
        },
    )
    event_bus = EventBus()
    event_bus.subscribe(JobEnqueued, job_runner.run_enqueued_job)
    live_server = LiveServer(settings, pool, event_bus)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        polling = asyncio.create_task(job_runner.poll_jobs())
        async with live_server.run():
            yield
        polling.cancel()
        with suppress(asyncio.CancelledError):
            await polling
        if services.weather_client is not None:
            await services.weather_client.close()
        pool.engine.dispose()
        rate_limit_store.engine.dispose()

    app = create_api(run_lifespan)
    app.state.settings = settings
    app.state.services = services
    app.state.pool = pool
    app.state.rate_limit_store = rate_limit_store
    app.state.job_runner = job_runner
    app.state.event_bus = event_bus
    live_server.add_route(app)
    register_error_handlers(app)
    app.add_middleware(RequestBodyMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=RESPONSE_COMPRESSION_LEVEL)
    app.add_middleware(RequestLogMiddleware)
    return app
