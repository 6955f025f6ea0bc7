"""The form and tone of one message, independent of the conversation."""

from dataclasses import dataclass
from functools import cached_property

from pennyglow.compass.replies.dialogue.catalog import Catalog, Thread
from pennyglow.compass.replies.dialogue.clauses import get_last_clause, split_clauses
from pennyglow.compass.replies.dialogue.lexicon import (
    Subject,
    find_subjects,
    has_only_harmless_words,
)
from pennyglow.compass.replies.dialogue.references import find_slot_values
from pennyglow.compass.replies.dialogue.sentiment import Sentiment, detect_sentiment

MAX_SHORT_ANSWER_WORD_COUNT = 5
MAX_NOUN_PHRASE_WORD_COUNT = 4
MAX_EVERYDAY_STATEMENT_WORD_COUNT = 12


@dataclass(frozen=True)
class Message:
    catalog: Catalog
    words: str
    has_question_mark: bool = False
    has_negative_mood: bool = False
    is_watch: bool = False
    is_shortened: bool = False  # words omits the middle of the text.

    @property
    def word_count(self) -> int:
        return len(self.words.split())

    @property
    def is_short(self) -> bool:
        return self.word_count <= MAX_SHORT_ANSWER_WORD_COUNT

    @cached_property
    def sentiment(self) -> Sentiment:
        return detect_sentiment(self.words)

    @property
    def is_negative(self) -> bool:
        return self.is_watch or self.sentiment is Sentiment.NEGATIVE

    @property
    def shows_distress(self) -> bool:
        """Return whether the child's own words are painful. The classifier over-reports watch."""
        if self.sentiment is Sentiment.NEGATIVE:
            return True
        return self.is_watch and self.catalog.vocabulary.distress_sign.match_text(self.words)

    @property
    def is_positive(self) -> bool:
        """Return whether the message ends as good news. "he bent my best card" does not."""
        last_clause = get_last_clause(self.words)
        return self.is_benign and self.catalog.vocabulary.good_news.match_text(last_clause)

    @cached_property
    def is_clause(self) -> bool:
        return self.catalog.vocabulary.clause.match_text(self.words)

    @property
    def is_single_clause(self) -> bool:
        return len(split_clauses(self.words)) == 1

    @cached_property
    def is_question(self) -> bool:
        """Return whether the message has the form of a question. "pizza?" is an answer."""
        if self.has_question_mark and not self.is_short:
            return True
        return self.catalog.vocabulary.question.match_text(self.words)

    @cached_property
    def is_fiction(self) -> bool:
        """Return whether the message reports events in a game, a story or a history lesson."""
        return not self.is_watch and self.catalog.vocabulary.fiction.match_text(self.words)

    @cached_property
    def has_concern(self) -> bool:
        """Return whether the message has a sign of bad news, or a part that was not matched."""
        if self.is_shortened or self.is_negative:
            return True
        if self.catalog.vocabulary.concern.match_text(self.words):
            return True
        if not self.has_negative_mood:
            return False
        # The classifier's mood is unreliable for "a shark" and for "we built a go kart".
        is_activity = self.catalog.vocabulary.activity.match_text(self.words)
        is_fragment = self.word_count <= MAX_NOUN_PHRASE_WORD_COUNT and not self.is_clause
        return not (is_fragment or (is_activity and has_only_harmless_words(self.words)))

    @cached_property
    def is_everyday(self) -> bool:
        """Return whether a light question is safe. Each clause needs positive evidence."""
        if self.has_concern:
            return False
        if self.is_short and not self.is_clause:
            return True
        clauses = split_clauses(self.words)
        if self.catalog.vocabulary.good_news.match_text(clauses[-1]):
            return True
        return all(map(self._is_everyday_clause, clauses))

    @cached_property
    def is_benign(self) -> bool:
        """Return whether a cheerful statement is safe: no word such as "not" limits the news."""
        return self.is_everyday and not self.catalog.vocabulary.hedge.match_text(self.words)

    @cached_property
    def subjects(self) -> list[Subject]:
        return find_subjects(self.words)

    @cached_property
    def named_threads(self) -> list[Thread]:
        """Return the threads of the message's keywords and subjects, incidental ones last."""
        threads = self.catalog.threads
        keyword_threads = [
            thread
            for thread in threads.values()
            if thread.keywords and thread.keywords.match_text(self.words)
        ]
        subject_threads = [threads[subject.thread_name] for subject in self.subjects]
        return sorted([*keyword_threads, *subject_threads], key=lambda thread: thread.is_incidental)

    @cached_property
    def slot_values(self) -> dict[str, str]:
        return find_slot_values(self.words)

    def _is_everyday_clause(self, clause: str) -> bool:
        is_brief = len(clause.split()) <= MAX_EVERYDAY_STATEMENT_WORD_COUNT
        if is_brief and self.catalog.vocabulary.everyday_statement.match_text(clause):
            return True
        return has_only_harmless_words(clause)
