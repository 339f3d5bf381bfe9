"""Exits with 0 when the PostgreSQL server accepts a connection."""

from dev.database import connect_to_server

if __name__ == "__main__":
    connect_to_server().close()
