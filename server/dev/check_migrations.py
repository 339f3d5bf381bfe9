"""Runs `alembic check` on a temporary database: it fails when a model has no migration."""

from alembic import command

from dev.database import create_alembic_config, create_temporary_database, migrate_database

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        command.check(create_alembic_config(database_url))
