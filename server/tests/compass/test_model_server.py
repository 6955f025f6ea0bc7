import pytest
from werkzeug import Response

from pennyglow.compass.providers import create_compass_services
from pennyglow.compass.replies.interface import MessageSender, ReplyGenerator, ReplyRequest, Turn
from pennyglow.compass.replies.model_server import ModelServerReplyGenerator, ModelServerSettings
from pennyglow.wellbeing.labels import Classification, RiskLevel
from tests.compass.fakes import THREAT_TEXT
from tests.compass.mock_model_server import (
    API_KEY,
    MockModelServer,
    create_completion_response,
    create_error_response,
    create_json_response,
)

HARMLESS = Classification(RiskLevel.NONE)
REQUEST = ReplyRequest("maths is hard", HARMLESS)
FALLBACK_TEXT = "Reply to maths is hard"


@pytest.fixture
def model_server():
    server = MockModelServer()
    yield server
    server.stop_server()


@pytest.fixture
def generate_text(model_server, classifier, reply_generator):
    def generate_text(request=REQUEST, **overrides):
        settings = ModelServerSettings(**{"url": model_server.url, "api_key": API_KEY} | overrides)
        generator = ModelServerReplyGenerator(settings, classifier, reply_generator)
        return generator.generate_reply(request).text

    return generate_text


def test_model_answers_a_harmless_message(generate_text):
    assert generate_text() == "Which part is tricky?"


def test_model_gets_only_the_prompt_and_the_turns(generate_text, model_server):
    turns = [Turn(MessageSender.CHILD, "hi"), Turn(MessageSender.COMPASS, "Hello")]

    generate_text(ReplyRequest("maths is hard", HARMLESS, turns))

    [body] = model_server.request_bodies
    assert body.keys() == {"model", "messages", "max_tokens", "stream"}
    assert body["messages"][1:] == [
        {"role": "user", "content": "hi"},
        {"role": "assistant", "content": "Hello"},
        {"role": "user", "content": "maths is hard"},
    ]


@pytest.mark.parametrize(
    "reply_request",
    [
        ReplyRequest("maths is hard", Classification(RiskLevel.WATCH)),
        ReplyRequest("maths is hard", HARMLESS, follows_urgent_message=True),
    ],
)
def test_model_gets_no_concerning_conversation(generate_text, model_server, reply_request):
    assert generate_text(reply_request) == FALLBACK_TEXT
    assert model_server.request_bodies == []


@pytest.mark.parametrize(
    "response",
    [
        create_error_response(503, "Loading model", "unavailable_error"),
        create_json_response({"choices": []}),
        create_completion_response(None),
        create_completion_response("Which part is", finish_reason="length"),
        Response("<html>Bad gateway</html>"),
    ],
)
def test_default_answers_after_an_unusable_response(generate_text, model_server, response):
    model_server.response = response

    assert generate_text() == FALLBACK_TEXT


def test_default_answers_after_a_timeout(generate_text, model_server):
    model_server.response = None

    assert generate_text(timeout_seconds=0.05) == FALLBACK_TEXT


def test_default_answers_when_the_key_is_refused(generate_text):
    assert generate_text(api_key="wrong") == FALLBACK_TEXT


@pytest.mark.parametrize(
    "content",
    [
        THREAT_TEXT,
        "",
        "word " * 100,
        "I’m your best friend.",
        "I love talking to you.",
        "It can be our secret.",
        "You might have ADHD.",
        "Please don’t go yet.",
        "Look at https://example.com",
        "<think>The child is sad.</think> Oh no.",
    ],
)
def test_default_replaces_a_doubtful_reply(generate_text, model_server, content):
    model_server.response = create_completion_response(content)

    assert generate_text() == FALLBACK_TEXT


@pytest.mark.parametrize("is_configured", [False, True])
def test_model_server_is_used_only_when_configured(model_server, monkeypatch, is_configured):
    monkeypatch.setenv("COMPASS_MODEL_URL", model_server.url if is_configured else "")

    generator = create_compass_services()[ReplyGenerator]

    assert isinstance(generator, ModelServerReplyGenerator) is is_configured


def test_default_answers_when_the_reply_cannot_be_classified(generate_text, classifier):
    classifier.is_failing = True

    assert generate_text() == FALLBACK_TEXT
