"""The replies in fixed_replies.toml."""

import tomllib
from enum import StrEnum
from pathlib import Path

from pennyglow.compass.replies.interface import CompassActivity, Reply
from pennyglow.wellbeing.labels import RiskCategory

TEXTS = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
UNAVAILABLE_REPLY = Reply(TEXTS["unavailable"])


class Disclosure(StrEnum):
    """The most that an alert shows to the parents."""

    EXCERPT = "excerpt"
    CATEGORY = "category"
    NOTHING = "nothing"


def create_urgent_reply(
    category: RiskCategory | None, disclosure: Disclosure, *, has_erased_excerpt: bool
) -> Reply:
    disclosure_text = TEXTS["disclosure"][disclosure]
    if has_erased_excerpt:
        disclosure_text += f" {TEXTS['disclosure']['earlier_excerpt']}"
    return Reply(
        f"{TEXTS['urgent'][category or 'general']}\n\n{disclosure_text}",
        activity=CompassActivity.BREATHING if category is RiskCategory.SELF_HARM else None,
    )
