"""The routes of the API, and their OpenAPI document."""

from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from firstlot.accounts.router import router as accounts_router
from firstlot.health.router import router as health_router
from firstlot.horses.router import router as horses_router
from firstlot.hrv_readings.router import router as hrv_readings_router
from firstlot.kit.errors import ErrorBody
from firstlot.memberships.router import router as memberships_router
from firstlot.plans.router import router as plans_router
from firstlot.reports.router import router as reports_router
from firstlot.sensor_sets.router import router as sensor_sets_router
from firstlot.sensors.router import router as sensors_router
from firstlot.sessions.router import router as sessions_router
from firstlot.stables.router import router as stables_router
from firstlot.sync.router import router as sync_router
from firstlot.tracks.router import router as tracks_router

MAX_BODY_BYTES = 1024 * 1024

ROUTERS = [
    accounts_router,
    stables_router,
    memberships_router,
    horses_router,
    tracks_router,
    sensors_router,
    sensor_sets_router,
    sessions_router,
    hrv_readings_router,
    reports_router,
    plans_router,
    sync_router,
    health_router,
]


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the routes without any state. `create_app` makes them servable."""
    api = FastAPI(
        title="Firstlot",
        version=version("firstlot"),
        lifespan=lifespan,
        docs=None,
        redirect_slashes=False,
        separate_input_output_schemas=False,
        generate_unique_id_function=_get_operation_id,
        responses={
            "4XX": {"model": ErrorBody, "description": "The request was refused."},
            "5XX": {"model": ErrorBody, "description": "The request can be retried."},
        },
    )
    for router in ROUTERS:
        # A limit on the routes, unlike one on the app, counts bytes after decompression.
        api.include_router(router, max_body_size=MAX_BODY_BYTES)
    return api
