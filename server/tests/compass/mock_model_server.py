"""A local mock of llama-server's POST /v1/chat/completions, written from its README."""

import json
import threading

from werkzeug import Request, Response
from werkzeug.serving import make_server

API_KEY = "test-key"


def create_json_response(body, status=200):
    return Response(json.dumps(body), status, content_type="application/json")


def create_error_response(status, message, error_type):
    error = {"code": status, "message": message, "type": error_type}
    return create_json_response({"error": error}, status)


def create_completion_response(content, finish_reason="stop"):
    message = {"role": "assistant", "content": content}
    choice = {"index": 0, "finish_reason": finish_reason, "message": message}
    return create_json_response({"object": "chat.completion", "choices": [choice]})


class MockModelServer:
    """Answers with self.response, or never if that is None."""

    def __init__(self):
        self.request_bodies = []
        self.response = create_completion_response("Which part is tricky?")
        self._stopped = threading.Event()
        application = Request.application(self._handle_request)
        self._server = make_server("127.0.0.1", 0, application, threaded=True)
        self.url = f"http://127.0.0.1:{self._server.server_port}/v1"
        threading.Thread(target=self._server.serve_forever, args=(0.01,), daemon=True).start()

    def stop_server(self):
        self._stopped.set()
        self._server.shutdown()

    def _handle_request(self, request):
        if (request.method, request.path) != ("POST", "/v1/chat/completions"):
            return create_error_response(404, "File Not Found", "not_found_error")
        if request.headers.get("Authorization") != f"Bearer {API_KEY}":
            return create_error_response(401, "Invalid API Key", "authentication_error")
        self.request_bodies.append(request.json)
        if self.response is None:
            self._stopped.wait()
        return self.response or Response()
