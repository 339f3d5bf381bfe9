"""Pydantic's JSON parser, which takes half the time of the standard one on a large body."""

import json
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from pydantic_core import from_json


def parse_json(content: bytes) -> Any:
    try:
        return from_json(content)
    except ValueError:
        # The standard parser accepts a lone surrogate, so that validation can name its field.
        return json.loads(content)


class _FastJsonRequest(Request):
    async def json(self) -> Any:
        return parse_json(await self.body())


class FastJsonRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handler = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            return await handler(_FastJsonRequest(request.scope, request.receive))

        return handle_request
