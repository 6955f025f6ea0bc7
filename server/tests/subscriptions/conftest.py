import threading

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server


class MockStoreServer:
    """A local HTTP server. handlers maps a path to a function from the request to a response."""

    def __init__(self):
        self.handlers = {}
        self.server = make_server("127.0.0.1", 0, Request.application(self._handle_request))
        self.url = f"http://127.0.0.1:{self.server.server_port}"

    def _handle_request(self, request):
        handler = self.handlers.get(request.path)
        return handler(request) if handler else Response(status=404)


@pytest.fixture
def store_server():
    mock = MockStoreServer()
    threading.Thread(target=mock.server.serve_forever, args=[0.01], daemon=True).start()
    yield mock
    mock.server.shutdown()
