"""The dev entry: serves the API with fake weather, mail and receipt verification."""

import argparse
import os
import signal
import socket
import sys
from contextlib import ExitStack
from tempfile import TemporaryDirectory

import uvicorn

from dev.database import (
    SERVER_DIRECTORY,
    create_missing_database,
    create_temporary_database,
    get_database_url,
)

APP_FACTORY = "dev.app:create_dev_app"
SHUTDOWN_TIMEOUT_S = 2

DEFAULT_ENVIRONMENT = {
    "FIRSTLOT_SIGNING_SECRET": "development-only-signing-secret-0000",
    "FIRSTLOT_FILE_DIRECTORY": str(SERVER_DIRECTORY / ".files"),
    "FIRSTLOT_JOB_POLL_INTERVAL_S": "1",
    "FIRSTLOT_JOB_RETRY_DELAY_S": "1",
    "FIRSTLOT_JOB_TIMEOUT_S": "10",
}
RAISED_RATE_LIMITS = {
    "FIRSTLOT_RATE_LIMIT_PER_ACCOUNT": "1000000",
    "FIRSTLOT_RATE_LIMIT_PER_CLIENT": "1000000",
    "FIRSTLOT_RATE_LIMIT_INVITES": "1000000",
}


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    mode = parser.add_mutually_exclusive_group()
    mode.add_argument("--reload", action="store_true", help="restart when the source changes")
    mode.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database and file directory, delete both on exit, and raise rate limits",
    )
    return parser.parse_args()


def _configure_environment(stack: ExitStack, *, is_temporary: bool) -> None:
    """Pass the settings as environment variables, which a reloaded process inherits."""
    if is_temporary:
        os.environ["DATABASE_URL"] = stack.enter_context(create_temporary_database())
        os.environ["FIRSTLOT_FILE_DIRECTORY"] = stack.enter_context(TemporaryDirectory())
    else:
        os.environ["DATABASE_URL"] = get_database_url()
        create_missing_database(get_database_url())
    for name, value in (DEFAULT_ENVIRONMENT | (RAISED_RATE_LIMITS if is_temporary else {})).items():
        os.environ.setdefault(name, value)


def _serve_with_reload(host: str, port: int) -> None:
    uvicorn.run(
        APP_FACTORY,
        factory=True,
        host=host,
        port=port,
        reload=True,
        reload_dirs=[str(SERVER_DIRECTORY / name) for name in ("src", "dev", "migrations")],
        log_level="warning",
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
    )


def _serve(host: str, port: int) -> None:
    config = uvicorn.Config(
        APP_FACTORY, factory=True, log_level="warning", timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S
    )
    with socket.create_server((host, port)) as listener:
        # The socket queues connections from now on, so a client can use the URL at once.
        print(f"Listening on http://{host}:{listener.getsockname()[1]}", flush=True)
        uvicorn.Server(config).run(sockets=[listener])


def main() -> None:
    arguments = _parse_arguments()
    # Exit through `SystemExit`, so that the temporary database is dropped.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))
    with ExitStack() as stack:
        _configure_environment(stack, is_temporary=arguments.temporary_database)
        serve = _serve_with_reload if arguments.reload else _serve
        serve(arguments.host, arguments.port)


if __name__ == "__main__":
    main()
