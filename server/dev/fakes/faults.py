import asyncio
from typing import Literal

FaultMode = Literal["ok", "fail", "hang"]


async def hang_forever() -> None:
    await asyncio.Event().wait()
