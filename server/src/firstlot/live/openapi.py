"""Adds the Socket.IO payloads, which no route mentions, to the OpenAPI document."""

from typing import Any

from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from firstlot.live.schemas import (
    LiveAck,
    LiveAuth,
    LiveMetricsMessage,
    LiveStart,
    LiveStateMessage,
    LiveStop,
)

PAYLOAD_MODELS: list[type[BaseModel]] = [
    LiveAuth,
    LiveStart,
    LiveMetricsMessage,
    LiveStop,
    LiveAck,
    LiveStateMessage,
]


def add_live_schemas(document: dict[str, Any]) -> dict[str, Any]:
    _, payload_schemas = models_json_schema(
        [(model, "validation") for model in PAYLOAD_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = payload_schemas["$defs"] | document["components"]["schemas"]
    components = document["components"] | {"schemas": dict(sorted(schemas.items()))}
    return document | {"components": components}
