import zlib

from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

GZIP_WINDOW_BITS = zlib.MAX_WBITS | 16
MAX_CHUNK_BYTES = 256 * 1024


class _GzipReceiver:
    """Decompresses one bounded chunk per call, so a route's body limit stops a gzip bomb early."""

    def __init__(self, receive: Receive) -> None:
        self._receive = receive
        self._decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
        self._has_more_input = True

    async def __call__(self) -> Message:
        if self._decompressor.eof:
            return await self._receive()
        compressed = self._decompressor.unconsumed_tail
        if not compressed and self._has_more_input:
            message = await self._receive()
            if message["type"] != "http.request":
                return message
            compressed = message.get("body", b"")
            self._has_more_input = message.get("more_body", False)
        try:
            body = self._decompressor.decompress(compressed, MAX_CHUNK_BYTES)
        except zlib.error as error:
            raise HTTPException(400, "The body is not valid gzip") from error
        if not (body or self._decompressor.eof or self._has_more_input):
            raise HTTPException(400, "The gzip body is truncated")
        return {"type": "http.request", "body": body, "more_body": not self._decompressor.eof}


class RequestBodyMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            headers = MutableHeaders(scope=scope)
            # Starlette refuses an oversized Content-Length in plain text. Without the header it
            # counts the bytes and raises, and the response is the API's error body.
            del headers["content-length"]
            if headers.get("content-encoding") == "gzip":
                receive = _GzipReceiver(receive)
        await self._app(scope, receive, send)
