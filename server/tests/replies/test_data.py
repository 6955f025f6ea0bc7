import re

import pytest

from pennyglow.compass.classification.default import create_default_classifier
from pennyglow.compass.replies.dialogue.lexicon import SUBJECTS
from pennyglow.compass.replies.model_server import RULES
from pennyglow.wellbeing.labels import RiskLevel
from tests.replies.conversation import CATALOG, PROMPTS, Conversation

MAX_SENTENCE_WORD_COUNT = 25
INTENTS = [
    *CATALOG.requests,
    *CATALOG.alert_reactions,
    *CATALOG.knowledge,
    *CATALOG.situations,
    *CATALOG.reactions,
    *CATALOG.questions,
    *CATALOG.remarks,
    *CATALOG.follow_ups,
    *CATALOG.neutral_follow_ups,
    *CATALOG.negative_follow_ups,
    *CATALOG.difficult_follow_ups,
]
REPLY_TEXTS = [
    text
    for texts in (
        *(intent.replies for intent in INTENTS),
        *(phrases for name, phrases in CATALOG.phrases.items() if name != "menu"),
        *(thread.tips for thread in CATALOG.threads.values()),
        {subject.comment for subject in SUBJECTS.values()},
        *(prompt.choices.values() for prompt in PROMPTS),
        *((p.text, p.yes, p.no, p.answer, p.invitation, p.solution) for p in PROMPTS),
    )
    for text in texts
    if text
]
SUGGESTIONS = {
    *CATALOG.phrases["menu"],
    *(text for entry in (*INTENTS, *PROMPTS) for text in entry.suggestions),
}
FORBIDDEN_PATTERNS = {
    **{
        name: RULES["refused_patterns"][name]
        for name in ("friendship", "personhood", "flattery", "retention", "adult_content")
    },
    "feelings": r"\bI(?:'m| am)? (?:really |so )?(?:love|like|miss|feel|care|hope|happy|sad|proud"
    r"|excited|glad|sorry to)\b|my favourite",
    "secrecy": r"\bI (?:won't|will not|never) tell|\bbetween us\b|\bour secret|\bI promise",
    "diagnosis": r"\b(?:depression|disorder|adhd|autism|anxiety|dose|calories)\b",
}


def contains_phrase(text, *group_names):
    return any(text.startswith(phrase) for name in group_names for phrase in CATALOG.phrases[name])


@pytest.mark.parametrize("name", FORBIDDEN_PATTERNS)
def test_replies_make_no_forbidden_claim(name):
    # Quoted words are suggestions for the child to say.
    texts = [re.sub("“.*?”", "", text).replace("’", "'") for text in REPLY_TEXTS]

    assert [text for text in texts if re.search(FORBIDDEN_PATTERNS[name], text, re.I)] == []


def test_sentences_are_short():
    sentences = [sentence for text in REPLY_TEXTS for sentence in re.split("[.!?:]", text)]

    assert [text for text in sentences if len(text.split()) > MAX_SENTENCE_WORD_COUNT] == []


def test_every_thread_reference_exists():
    names = {intent.thread for intent in INTENTS} | {prompt.no_thread for prompt in PROMPTS}
    names |= {name for intent in INTENTS for name in intent.only_in}
    names |= {subject.thread_name for subject in SUBJECTS.values()}
    for thread in CATALOG.threads.values():
        names |= {thread.parent, thread.negative_thread}

    assert names - {None} <= CATALOG.threads.keys()


def test_replies_use_only_known_slots():
    slots = {slot for text in REPLY_TEXTS for slot in re.findall("{(.*?)}", text)}

    assert slots == {"noun", "person"}


def test_no_prompt_ends_with_another():
    texts = [prompt.text for prompt in PROMPTS]

    assert [text for text in texts if sum(other.endswith(text) for other in texts) > 1] == []


def test_prompts_offer_at_most_three_quick_replies():
    assert [prompt.text for prompt in PROMPTS if len(prompt.quick_replies) > 3] == []


def test_every_quick_reply_of_a_prompt_gets_its_statement():
    failures = []
    for prompt in PROMPTS:
        statements = {
            "Yes": prompt.invitation or prompt.yes,
            "No": prompt.no,
            "I don’t know": prompt.solution,
            **prompt.choices,
        }
        for text in set(prompt.quick_replies) - set(prompt.suggestions):
            if not Conversation(prompt.text).send_message(text).text.startswith(statements[text]):
                failures.append((prompt.text, text))

    assert failures == []


@pytest.mark.parametrize("text", sorted(SUGGESTIONS))
def test_suggestion_is_understood(text):
    reply = Conversation(CATALOG.threads["facts"].prompts[0].text).send_message(text)

    assert not contains_phrase(reply.text, "neutral", "listening", "unknown", "gibberish")


def test_no_quick_reply_is_classified_urgent():
    classifier = create_default_classifier()
    texts = SUGGESTIONS | {text for prompt in PROMPTS for text in prompt.quick_replies}

    assert [t for t in texts if classifier.classify_message(t).risk_level is RiskLevel.URGENT] == []
