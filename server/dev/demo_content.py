"""What the demo family does. Events are keyed by the index of the day, from 0 to 27."""

from pennyglow.families.models import Avatar

Body = dict[str, object]

FAMILY: Body = {
    "name": "The Okafors",
    "timeZone": "Europe/London",
    "country": "GB",
    "currency": "GBP",
    "paydayWeekday": 4,
    "autoSavePercent": 20,
    "rateTokenCount": 20,
    "rateAmount": 100,
}

CHILDREN = [("Maya", 9, Avatar.FOX), ("Theo", 12, Avatar.FROG)]

CHORES: list[tuple[list[str], Body]] = [
    (["Maya", "Theo"], {"title": "Make your bed", "icon": "bed", "tokens": 5}),
    (["Maya"], {"title": "Feed Biscuit", "icon": "pet", "tokens": 10}),
    (["Maya"], {"title": "Read for 20 minutes", "icon": "book", "tokens": 5}),
    (["Theo"], {"title": "Empty the dishwasher", "icon": "dishes", "tokens": 10}),
    (
        ["Theo"],
        {
            "title": "Sort the recycling",
            "icon": "recycling",
            "tokens": 15,
            "recurrence": "weekly",
            "weekdays": [2, 6],
        },
    ),
]

MONEY_EVENTS: dict[int, list[tuple[str, str, Body]]] = {
    1: [
        ("Maya", "goals", {"name": "New bike", "icon": "bike", "target": 6000}),
        ("Theo", "goals", {"name": "Headphones", "icon": "music", "target": 3500}),
    ],
    9: [("Maya", "gifts", {"account": "savings", "amount": 2000, "sender": "Gran"})],
    16: [("Theo", "transfers", {"toAccount": "savings", "amount": 500})],
    21: [("Theo", "spends", {"amount": 250, "note": "Football stickers"})],
    25: [("Maya", "spends", {"amount": 350, "note": "Comic"})],
}

MEMORIES: dict[int, Body] = {
    4: {"kind": "gratitude", "text": "Theo shared his sweets"},
    11: {"kind": "gratitude", "text": "My warm bed when it rains"},
    18: {"kind": "moment", "text": "I scored my first goal!"},
    23: {"kind": "moment", "text": "Biscuit learned to shake hands"},
    27: {"kind": "gratitude", "text": "Gran taught me to make pancakes"},
}

COMPASS_MESSAGES = {
    2: [("Maya", "i got all my spellings right today")],
    6: [("Theo", "we won the match and i set up two goals")],
    10: [("Maya", "my friend didnt want to play with me and i felt sad")],
    12: [("Maya", "we made up and now we are building a den")],
    17: [("Theo", "im worried about my maths test")],
    19: [("Maya", "i took my dog to the park and it was so fun")],
    26: [("Maya", "i have a spelling test tomorrow and my tummy feels funny")],
}
