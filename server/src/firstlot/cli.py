"""The `firstlot` command, for developers and operators."""

import argparse
import json
import sys
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import get_args

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from firstlot.access import lock_stable
from firstlot.api import create_api
from firstlot.kit.codes import generate_id
from firstlot.kit.database import create_database_engine
from firstlot.live.openapi import add_live_schemas
from firstlot.models import Membership, Stable, User
from firstlot.plans.schemas import PlanId, PlanStatus
from firstlot.plans.service import set_plan
from firstlot.settings import DatabaseSettings


@contextmanager
def _begin_transaction() -> Iterator[Session]:
    engine = create_database_engine(DatabaseSettings().database_url)
    try:
        with Session(engine) as db, db.begin():
            yield db
    finally:
        engine.dispose()


def _write_openapi(arguments: argparse.Namespace) -> None:
    document = add_live_schemas(create_api().openapi())
    arguments.output.write_text(json.dumps(document, indent=2) + "\n")


def _list_stables(arguments: argparse.Namespace) -> None:
    query = select(Stable).join(User).where(User.email == arguments.email.strip().lower())
    with _begin_transaction() as db:
        for stable in db.scalars(query.order_by(Stable.created_at)):
            print(stable.id, stable.plan, stable.plan_status, stable.name, sep="\t")


def _set_plan(arguments: argparse.Namespace) -> None:
    with _begin_transaction() as db:
        stable = lock_stable(db, arguments.stable)
        if stable is None:
            sys.exit(f"Stable {arguments.stable} was not found")
        set_plan(db, stable, arguments.plan, arguments.status)
        print(f"{stable.name}: horse limit {stable.horse_limit}")


def _reset_sync(_: argparse.Namespace) -> None:
    with _begin_transaction() as db:
        db.execute(update(Membership).values(sync_epoch=generate_id()))


def _create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="firstlot")
    commands = parser.add_subparsers(required=True)

    command = commands.add_parser("openapi", help="write the OpenAPI document")
    command.add_argument("--output", type=Path, default=Path("openapi.json"))
    command.set_defaults(run=_write_openapi)

    command = commands.add_parser("list-stables", help="list the stables of a trainer")
    command.add_argument("email")
    command.set_defaults(run=_list_stables)

    command = commands.add_parser("set-plan", help="set the plan of a stable")
    command.add_argument("plan", choices=get_args(PlanId))
    command.add_argument("--stable", required=True, metavar="ID")
    command.add_argument("--status", choices=get_args(PlanStatus), default="active")
    command.set_defaults(run=_set_plan)

    command = commands.add_parser("reset-sync", help="make all phones sync from the start")
    command.set_defaults(run=_reset_sync)
    return parser


def main(argv: Sequence[str] | None = None) -> None:
    arguments = _create_parser().parse_args(argv)
    arguments.run(arguments)
