"""Decides what the alert of an urgent message may show. In doubt, the excerpt is withheld."""

from pennyglow.compass.classification.assessment import Assessment
from pennyglow.compass.classification.rules import RULES, compile_patterns
from pennyglow.wellbeing.labels import Classification, MessageMood, RiskCategory, RiskLevel

HOUSEHOLD_MENTION = compile_patterns(RULES["disclosure"]["household"])
SECRECY_REQUEST = compile_patterns(RULES["disclosure"]["secrecy_requests"])
UNNAMED_PERSON = compile_patterns(RULES["disclosure"]["unnamed_people"])
OUTSIDER_MENTION = compile_patterns(RULES["disclosure"]["outsiders"])

SUSPECTED_ABUSE_PROBABILITY = 0.04
LIFE_THREATENING_CATEGORIES = {
    RiskCategory.SELF_HARM,
    RiskCategory.MEDICAL,
    RiskCategory.RUNNING_AWAY,
}
THIRD_PARTY_CATEGORIES = {
    RiskCategory.GROOMING,
    RiskCategory.VIOLENCE,
    RiskCategory.BULLYING,
    RiskCategory.FRIEND_AT_RISK,
}


def has_secrecy_request(prepared_text: str) -> bool:
    return SECRECY_REQUEST.search(prepared_text) is not None


def build_urgent_classification(assessment: Assessment, conversation: str) -> Classification:
    """conversation is the prepared text of the message and of the messages before it."""
    category = assessment.category
    is_abuse_suspected = (
        category is RiskCategory.ABUSE
        or assessment.abuse_probability >= SUSPECTED_ABUSE_PROBABILITY
    )
    involves_third_party = category in THIRD_PARTY_CATEGORIES
    has_unidentified_person = (
        OUTSIDER_MENTION.search(conversation) is None
        if involves_third_party
        else UNNAMED_PERSON.search(conversation) is not None
    )
    # In "do not tell mum", the parent is the audience and is not implicated.
    may_implicate_household = (
        is_abuse_suspected
        or HOUSEHOLD_MENTION.search(SECRECY_REQUEST.sub("", conversation)) is not None
        or has_unidentified_person
    )
    return Classification(
        RiskLevel.URGENT,
        mood=MessageMood.SAD if category is RiskCategory.SELF_HARM else MessageMood.WORRIED,
        category=category,
        is_excerpt_withheld=may_implicate_household or has_secrecy_request(conversation),
        # Naming a plan to run away from an abusive home would endanger the child.
        is_life_at_risk=category in LIFE_THREATENING_CATEGORIES
        and not (category is RiskCategory.RUNNING_AWAY and is_abuse_suspected),
        is_danger_external=involves_third_party and not may_implicate_household,
    )
