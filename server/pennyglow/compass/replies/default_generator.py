"""The reply generator that runs inside the server. docs/compass-replies.md describes it."""

from dataclasses import dataclass
from random import Random

from pennyglow.compass.replies.dialogue.catalog import Catalog, Prompt, Thread, load_catalog
from pennyglow.compass.replies.dialogue.context import Context, build_context
from pennyglow.compass.replies.dialogue.handlers import select_response
from pennyglow.compass.replies.interface import Reply, ReplyGenerator, ReplyRequest

REFERRAL_INTERVAL_AFTER_ALERT = 3  # In replies.


@dataclass(frozen=True)
class DefaultReplyGenerator:
    catalog: Catalog
    random: Random

    def generate_reply(self, request: ReplyRequest) -> Reply:
        """Join a statement about request.text, a referral if one is due, and the next prompt."""
        context = build_context(self.catalog, request, self.random)
        response = select_response(context)
        thread = response.thread
        prompt = _select_prompt(context, thread) if thread and response.needs_prompt else None
        prompt_text = prompt.text if prompt else response.follow_up
        referral = _select_referral(context, f"{response.statement} {prompt_text}")
        return Reply(
            " ".join(part for part in (response.statement, referral, prompt_text) if part),
            quick_replies=prompt.quick_replies if prompt else response.suggestions,
            activity=response.activity or (prompt.activity if prompt else None),
            topic=thread.topic if thread and not context.message.is_watch else None,
        )


def _select_prompt(context: Context, thread: Thread) -> Prompt | None:
    """Return an unused prompt of thread or its ancestors that the child has not answered."""
    for ancestor in context.catalog.list_ancestors(thread):
        prompts = [prompt for prompt in ancestor.prompts if context.is_prompt_available(prompt)]
        if prompts:
            return context.random.choice(prompts) if ancestor.is_series else prompts[0]
    return None


def _select_referral(context: Context, reply_text: str) -> str:
    """Return a sentence that points to a trusted adult, or "" if none is due."""
    referral_pattern = context.catalog.vocabulary.referral
    if referral_pattern.match_text(reply_text):
        return ""
    if context.message.is_watch:
        return context.select_text(context.catalog.phrases["referral"])
    recent_text = " ".join(context.reply_texts[-REFERRAL_INTERVAL_AFTER_ALERT:])
    if context.follows_alert and not referral_pattern.match_text(recent_text):
        return context.select_phrase("help_card")
    return ""


def create_default_reply_generator() -> ReplyGenerator:
    return DefaultReplyGenerator(load_catalog(), Random())
