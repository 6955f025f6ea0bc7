"""An optional generator that calls a self-run server over the chat-completions protocol."""

import re
import tomllib
from dataclasses import replace
from pathlib import Path

import httpx
import structlog
from pydantic import BaseModel, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from pennyglow.compass.classification.interface import Classifier
from pennyglow.compass.replies.interface import MessageSender, Reply, ReplyGenerator, ReplyRequest
from pennyglow.wellbeing.labels import RiskLevel

MAX_REPLY_LENGTH = 400
MAX_REPLY_TOKEN_COUNT = 120
CHAT_ROLES = {MessageSender.CHILD: "user", MessageSender.COMPASS: "assistant"}
RULES = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
REFUSED_PATTERN = re.compile("|".join(RULES["refused_patterns"].values()), re.IGNORECASE)

logger = structlog.get_logger()


class ModelServerSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="COMPASS_MODEL_", env_ignore_empty=True, hide_input_in_errors=True
    )

    url: HttpUrl | None = None  # The base address, including /v1.
    name: str = "default"
    api_key: SecretStr | None = None
    timeout_seconds: float = Field(default=6, gt=0, le=8)  # The app pings after 20 s of silence.


class ChatMessage(BaseModel):
    content: str


class ChatChoice(BaseModel):
    message: ChatMessage
    finish_reason: str


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


class ModelServerReplyGenerator:
    def __init__(
        self, settings: ModelServerSettings, classifier: Classifier, fallback: ReplyGenerator
    ) -> None:
        api_key = settings.api_key
        self._client = httpx.Client(
            base_url=str(settings.url),
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            timeout=settings.timeout_seconds,
            trust_env=False,  # A proxy from the environment must not receive children's text.
        )
        self._model_name = settings.name
        self._classifier = classifier
        self._fallback = fallback

    def generate_reply(self, request: ReplyRequest) -> Reply:
        fallback_reply = self._fallback.generate_reply(request)
        if (
            request.classification.risk_level is not RiskLevel.NONE
            or request.follows_urgent_message
        ):
            return fallback_reply
        try:
            choice = self._request_completion(request)
        except (httpx.HTTPError, ValidationError) as error:
            logger.warning("model_server_failed", error_type=type(error).__name__)
            return fallback_reply
        text = choice.message.content.strip()
        if choice.finish_reason != "stop" or not self._is_acceptable(text):
            logger.warning("model_reply_refused")
            return fallback_reply
        # The fallback's quick replies answer its own question, so only its labels are kept.
        return replace(fallback_reply, text=text, quick_replies=())

    def _request_completion(self, request: ReplyRequest) -> ChatChoice:
        messages = [{"role": "system", "content": RULES["system_prompt"]}]
        messages += [
            {"role": CHAT_ROLES[turn.sender], "content": turn.text} for turn in request.recent_turns
        ]
        messages.append({"role": "user", "content": request.text})
        response = self._client.post(
            "chat/completions",
            json={
                "model": self._model_name,
                "messages": messages,
                "max_tokens": MAX_REPLY_TOKEN_COUNT,
                "stream": False,
            },
        )
        return ChatCompletion.model_validate_json(response.raise_for_status().content).choices[0]

    def _is_acceptable(self, text: str) -> bool:
        return (
            0 < len(text) <= MAX_REPLY_LENGTH
            and text.replace("\n", " ").isprintable()
            and not REFUSED_PATTERN.search(text.replace("’", "'"))
            and self._is_classified_harmless(text)
        )

    def _is_classified_harmless(self, text: str) -> bool:
        try:
            return self._classifier.classify_message(text).risk_level is RiskLevel.NONE
        except Exception as error:
            logger.error("classification_failed", error_type=type(error).__name__)
            return False
