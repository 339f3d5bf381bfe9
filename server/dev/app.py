from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.database import migrate_database
from dev.fakes.services import Fakes
from dev.routes import create_dev_router
from firstlot.app import create_app
from firstlot.kit.garbage_collection import configure_garbage_collector
from firstlot.settings import Settings


def create_dev_app() -> ASGIApp:
    """Create the app with fakes. It migrates first, so a reload picks up a new migration."""
    settings = Settings()
    migrate_database(settings.database_url)
    fakes = Fakes()
    app = create_app(settings, fakes.create_services())
    app.include_router(create_dev_router(fakes))
    configure_garbage_collector()
    # The browser preview has another origin. The phone app needs no CORS.
    return CORSMiddleware(
        app,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
