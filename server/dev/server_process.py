"""Runs the dev entry as a child process on loopback, for fault tests and benchmarks."""

import os
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from tempfile import TemporaryDirectory

import httpx

from dev.__main__ import RAISED_RATE_LIMITS
from dev.database import SERVER_DIRECTORY
from firstlot.kit.codes import generate_id

STARTUP_TIMEOUT_S = 120


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: subprocess.Popen[str]


@contextmanager
def start_server(
    database_url: str, environment: Mapping[str, str] | None = None
) -> Iterator[ServerProcess]:
    with (
        TemporaryDirectory() as file_directory,
        subprocess.Popen(
            [sys.executable, "-m", "dev", "--port", "0"],
            cwd=SERVER_DIRECTORY,
            env={
                **os.environ,
                **RAISED_RATE_LIMITS,
                **(environment or {}),
                "DATABASE_URL": database_url,
                "FIRSTLOT_FILE_DIRECTORY": file_directory,
            },
            stdout=subprocess.PIPE,
            text=True,
        ) as process,
    ):
        try:
            assert process.stdout is not None
            url = process.stdout.readline().split()[-1]
            httpx.get(f"{url}/health", timeout=STARTUP_TIMEOUT_S).raise_for_status()
            yield ServerProcess(url, process)
        finally:
            process.terminate()


def sign_up_trainer(client: httpx.Client) -> str:
    """Make `client` act as the trainer of a new stable on the large plan; return the stable id."""
    account = {
        "email": f"{generate_id()}@example.com",
        "password": generate_id(),
        "displayName": "Demo Trainer",
    }
    token = client.post("/auth/signup", json=account).raise_for_status().json()["token"]
    stable_id = generate_id()
    client.headers["Authorization"] = f"Bearer {token}"
    client.params = client.params.set("stableId", stable_id)
    stable = {
        "id": stable_id,
        "name": "Demo Stable",
        "country": "AU",
        "units": "metric",
        "defaultTrack": {"id": generate_id(), "name": "Course proper", "surface": "turf"},
    }
    client.post("/stables", json=stable).raise_for_status()
    client.post("/plans/purchases", json={"receipt": "fake:large:active"}).raise_for_status()
    return stable_id


def create_horse(client: httpx.Client) -> str:
    horse_id = generate_id()
    client.post("/horses", json={"id": horse_id, "name": horse_id}).raise_for_status()
    return horse_id
