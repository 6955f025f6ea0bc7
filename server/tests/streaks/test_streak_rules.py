import pytest

from pennyglow.streaks.rules import DayFacts, StreakState, iterate_states

FACTS_BY_SYMBOL = {
    "A": DayFacts(is_active=True),
    "P": DayFacts(is_pending=True),
    "E": DayFacts(is_exempt=True),
    "M": DayFacts(),
    "O": DayFacts(is_closed=False),
}


@pytest.mark.parametrize(
    ("days", "expected_length", "expected_shield_count"),
    [
        pytest.param("AAA", 3, 1, id="each active day adds one"),
        pytest.param("AAO", 2, 1, id="today is never missed"),
        pytest.param("APA", 2, 1, id="a pending day changes nothing"),
        pytest.param("AEA", 2, 1, id="an exempt day changes nothing"),
        pytest.param("AAM", 2, 0, id="a missed day uses a shield"),
        pytest.param("AAMM", 0, 0, id="a missed day without a shield resets"),
        pytest.param("MMA", 1, 1, id="no shield is used at length zero"),
        pytest.param("A" * 7, 7, 2, id="seven days earn a shield"),
        pytest.param("A" * 7 + "EE", 7, 2, id="a shield is earned once per multiple"),
        pytest.param("A" * 28, 28, 3, id="shields stop at three"),
    ],
)
def test_streak_after_days(days, expected_length, expected_shield_count):
    *_, state = iterate_states(StreakState(), [FACTS_BY_SYMBOL[symbol] for symbol in days])

    assert (state.length, state.shield_count) == (expected_length, expected_shield_count)
