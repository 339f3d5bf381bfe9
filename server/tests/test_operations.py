import json
import logging

import pytest
from alembic import command
from fastapi.testclient import TestClient
from pydantic import ValidationError
from sqlalchemy import inspect
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from dev.database import create_alembic_config, create_temporary_database, migrate_database
from firstlot.app import create_app
from firstlot.kit.database import create_database_engine
from firstlot.kit.logs import JsonFormatter
from firstlot.production import create_services
from firstlot.settings import ServiceSettings, Settings
from tests.support.actor import create_horse_body, get_error


@pytest.mark.parametrize("secret", [{}, {"signing_secret": "short"}])
def test_settings_need_a_long_signing_secret(monkeypatch, secret):
    monkeypatch.delenv("FIRSTLOT_SIGNING_SECRET", raising=False)

    with pytest.raises(ValidationError, match="signing_secret"):
        Settings(database_url="postgresql:///unused", file_directory="files", **secret)


def test_production_has_no_weather_host_or_store_by_default():
    services = create_services(ServiceSettings(smtp_host="localhost", mail_sender="a@example.com"))

    assert (services.weather_client, services.receipt_verifier) == (None, None)


def test_health_is_503_without_the_database(settings, fakes, tmp_path):
    settings.database_url = f"postgresql:///absent?host={tmp_path}"

    with TestClient(create_app(settings, fakes.create_services())) as client:
        assert get_error(client.get("/health")) == "service_unavailable"


def test_failed_commit_is_not_acknowledged(monkeypatch, trainer):
    def fail_commit(_db):
        raise OperationalError("COMMIT", None, ConnectionError())

    monkeypatch.setattr(Session, "commit", fail_commit)

    assert get_error(trainer.post("/horses", create_horse_body())) == "service_unavailable"


def test_migrations_can_be_reverted():
    with create_temporary_database() as url:
        migrate_database(url)

        command.downgrade(create_alembic_config(url), "base")

        engine = create_database_engine(url)
        assert inspect(engine).get_table_names() == ["alembic_version"]
        engine.dispose()


class TestLogs:
    @pytest.fixture
    def log_lines(self, caplog, fakes, trainer, horse_id):
        """The log of an upload whose weather lookup fails with the URL in its message."""
        caplog.set_level(logging.INFO, logger="firstlot")
        fakes.weather.mode = "fail"
        trainer.create_session(horse_id)
        return [JsonFormatter().format(record) for record in caplog.records]

    def test_describe_the_request_and_the_failure(self, log_lines):
        request, failure = map(json.loads, log_lines)

        assert (request["method"], request["path"], request["status"]) == ("POST", "/sessions", 201)
        assert failure["exception"] == "httpx.HTTPStatusError"

    def test_hold_no_token_or_coordinate(self, trainer, log_lines):
        for secret in (trainer.token, "-33.9", "151.23"):
            assert secret not in "".join(log_lines)
