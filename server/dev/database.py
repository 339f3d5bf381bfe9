"""Creates, migrates and drops databases for development, tests and benchmarks."""

import os
import secrets
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
LOCAL_DATABASE_URL = "postgresql:///firstlot_dev"
MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_S = 5


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or LOCAL_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_server() -> psycopg.Connection:
    """Connect to the maintenance database, or exit with one line that says what to do."""
    url = replace_database_name(get_database_url(), MAINTENANCE_DATABASE)
    try:
        return psycopg.connect(url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_S)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot connect to PostgreSQL ({reason}). Start it, or set DATABASE_URL to a server "
            "and a role that can create databases."
        )


def create_missing_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(template_url: str | None = None) -> Iterator[str]:
    """Yield the URL of a new database: an empty one, or a copy of `template_url`."""
    name = f"firstlot_tmp_{secrets.token_hex(6)}"
    template = make_url(template_url).database if template_url else None
    with connect_to_server() as connection:
        connection.execute(
            sql.SQL("CREATE DATABASE {} TEMPLATE {}").format(
                sql.Identifier(name), sql.Identifier(template or "template1")
            )
        )
    try:
        yield replace_database_name(get_database_url(), name)
    finally:
        with connect_to_server() as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
