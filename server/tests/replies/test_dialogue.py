import pytest

from pennyglow.compass.replies.dialogue.clauses import split_trailing_question
from pennyglow.compass.replies.dialogue.lexicon import SUBJECTS, has_only_harmless_words
from pennyglow.compass.replies.dialogue.normalization import prepare_words
from pennyglow.compass.replies.dialogue.patterns import Pattern
from pennyglow.compass.replies.dialogue.references import find_slot_values
from pennyglow.wellbeing.labels import ConversationTopic, RiskLevel
from tests.replies.conversation import CATALOG, PROMPTS, Conversation


def get_prompt(text):
    return next(prompt for prompt in PROMPTS if prompt.text == text)


def answer_prompt(prompt_text, text):
    return Conversation(prompt_text).send_message(text).text


@pytest.mark.parametrize(
    ("prompt_text", "text"),
    [
        ("What’s your pet called?", "biscuit"),
        ("Where does your pet like to sleep?", "he sleeps in the laundry"),
        ("How did you get into it?", "my uncle showed me"),
        ("What’s the trickiest thing you’ve pulled off in it?", "a no scope from really far"),
        ("When do you like to listen?", "in the car and when i am walking"),
    ],
)
def test_answer_gets_the_statement_of_its_prompt(prompt_text, text):
    assert get_prompt(prompt_text).answer in answer_prompt(prompt_text, text)


@pytest.mark.parametrize(
    ("prompt_text", "text"),
    [
        ("What’s your pet called?", "we went to the shops today"),
        ("Which position do you like playing?", "a boy on my table wrote on his ruler"),
        ("How far can you swim now?", "purple"),
        ("What have you been building?", "it was good"),
    ],
)
def test_other_message_does_not_get_the_statement_of_the_prompt(prompt_text, text):
    assert get_prompt(prompt_text).answer not in answer_prompt(prompt_text, text)


def test_example_counts_as_yes():
    prompt = get_prompt("Have you had a chance to practise?")

    assert answer_prompt(prompt.text, "i wrote them out 5 times").startswith(prompt.yes)


def test_news_after_yes_takes_precedence():
    assert "You scored!" in answer_prompt("Do you do it with a team or club?", "yes and i scored")


def test_name_is_not_taken_for_a_subject():
    assert SUBJECTS["tiger"].comment not in answer_prompt("What’s your pet called?", "tiger")


def test_plot_is_not_taken_for_bad_news():
    reply_text = answer_prompt("What’s it about?", "a boy has to live with his horrible aunt")

    assert reply_text.startswith(get_prompt("What’s it about?").answer)


def test_indirect_question_after_a_prompt_is_an_answer():
    prompt = get_prompt("What would you like to learn next?")

    assert answer_prompt(prompt.text, "how to whistle").startswith(prompt.answer)


def test_listed_subject_gets_its_comment(conversation):
    assert conversation.send_message("i love otters").text.startswith(SUBJECTS["otter"].comment)


def test_detail_of_a_story_gets_no_comment(conversation):
    reply = conversation.send_message("my brother put a spider in my bed")

    assert SUBJECTS["spider"].comment not in reply.text


def test_fact_request_gets_the_fact_on_its_subject(conversation):
    assert SUBJECTS["owl"].comment in conversation.send_message("tell me a fact about owls").text


def test_unlisted_pastime_enters_the_hobbies_thread(conversation):
    assert conversation.send_message("i do orienteering").topic is ConversationTopic.HOBBIES


def test_statement_before_a_question_is_answered(conversation):
    assert "part of the family" in conversation.send_message("my cat died do you like cats").text


def test_question_after_a_statement_is_answered(conversation):
    assert "I’m a program" in conversation.send_message("i got a kitten do you like cats").text


@pytest.mark.parametrize("words", ["he said do you want one", "how often should i clean it"])
def test_embedded_question_is_not_split(words):
    assert split_trailing_question(words) is None


def test_correction_is_acknowledged(conversation):
    conversation.send_message("i like bats")

    assert conversation.send_message("no i meant cats").text.startswith(
        CATALOG.phrases["correction"]
    )


def test_correction_replaces_the_misread_message(conversation):
    conversation.send_message("my nan is ill")

    assert conversation.send_message("no i said i like chess").topic is ConversationTopic.GAMES


def test_advice_request_gets_a_tip_of_the_thread(conversation):
    conversation.send_message("me and my friend fell out")

    reply = conversation.send_message("what should i do")

    assert reply.text.startswith(CATALOG.threads["friend_trouble"].tips[0])


def test_general_question_is_not_taken_for_a_feeling(conversation):
    assert "worry" not in conversation.send_message("why are people scared of clowns").text


def test_story_that_ends_well_is_not_a_difficulty(conversation):
    reply = conversation.send_message("my brother took my hat and we couldnt stop laughing")

    assert "hard to live with" not in reply.text


def test_passing_upset_returns_to_the_interrupted_thread(conversation):
    conversation.send_message("i like lego")
    conversation.send_message("im annoyed")

    assert conversation.send_message("it looks amazing").topic is ConversationTopic.HOBBIES


def test_light_remark_does_not_end_a_thread_after_a_watch_message(conversation):
    conversation.send_message("i like lego")
    conversation.send_message("im sad", RiskLevel.WATCH)

    assert conversation.send_message("it looks amazing").topic is None


def test_feelings_are_not_asked_about_twice_running(conversation):
    conversation.send_message("we have to go to the depot")

    assert "feel" not in conversation.send_message("i have to carry the crates").text


def test_series_ends_after_another_subject(conversation):
    for text in ("tell me a riddle", "idk", "whats the biggest shark"):
        conversation.send_message(text)

    assert not conversation.send_message("cool").text.startswith(CATALOG.phrases["series_reaction"])


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("i cant wait", "i am excited"),
        ("she stuck up for me", "she defended me"),
        ("she dyed her hair", "she dyed her hair"),
    ],
)
def test_idiom_is_replaced_by_its_literal_form(text, expected_words):
    assert prepare_words(text) == expected_words


@pytest.mark.parametrize(
    ("words", "expected_values"),
    [
        ("we made paper lanterns", {"noun": "the lanterns"}),
        ("my dog chewed my kite", {"noun": "your kite", "person": "your dog"}),
        ("we made a zorblax", {}),
        ("i saw a zorblax pig", {}),
    ],
)
def test_slots_take_only_listed_words(words, expected_values):
    assert find_slot_values(words) == expected_values


@pytest.mark.parametrize(
    ("words", "is_expected"), [("we planted carrots", True), ("we planted zorblax", False)]
)
def test_one_unlisted_word_makes_a_clause_unrated(words, is_expected):
    assert has_only_harmless_words(words) is is_expected


@pytest.mark.parametrize(
    ("words", "is_expected"), [("cat is very ill", True), ("cat sat down and dad is ill", False)]
)
def test_gap_operator_spans_at_most_three_words(words, is_expected):
    assert Pattern("cat ~ ill").match_text(words) is is_expected


def test_further_question_continues_the_last_request(conversation):
    conversation.send_message("what is a shield")

    assert "You earn a shield" in conversation.send_message("how do i get one").text


def test_subject_after_an_unlisted_word_gets_no_comment(conversation):
    assert SUBJECTS["dragon"].comment not in conversation.send_message("i like snap dragons").text


def test_subject_of_another_person_does_not_change_the_thread(conversation):
    conversation.send_message("i play netball")

    assert conversation.send_message("my cousin is on minecraft").topic is ConversationTopic.HOBBIES


def test_prompts_that_share_an_aspect_are_asked_once(conversation):
    replies = [conversation.send_message(text) for text in ["i play the flute", *["idk"] * 9]]

    assert not any("What are you working on" in reply.text for reply in replies)


def test_answer_to_a_follow_up_resumes_the_thread(conversation):
    for text in ("i like lego", "my uncle has a zorblax"):
        conversation.send_message(text)

    reply = conversation.send_message("it is a zorblax from norway")

    assert any(reply.text.endswith(prompt.text) for prompt in CATALOG.threads["lego"].prompts)


def test_question_about_grief_gets_no_fact(conversation):
    reply = conversation.send_message("when does it stop hurting after your cat dies")

    assert SUBJECTS["cat"].comment not in reply.text


def test_requested_complaint_is_not_taken_for_bad_news():
    prompt = get_prompt("Do you get nervous before you compete?")

    assert answer_prompt(prompt.text, "yes really bad on beam").startswith(prompt.yes)


def test_identity_question_in_single_letters_is_answered(conversation):
    assert "not a person" in conversation.send_message("r u a real person").text


def test_news_at_the_end_of_a_long_message_is_answered(conversation):
    reply = conversation.send_message("we played in the park. " * 20 + "then my dog died")

    assert "part of the family" in reply.text


def test_tip_comes_from_the_thread_whose_prompts_are_used_up(conversation):
    for text in ("i play football", "idk", "idk", "idk"):
        conversation.send_message(text)

    reply = conversation.send_message("any tips")

    assert reply.text.startswith(CATALOG.threads["football"].tips[0])


def test_pronoun_alone_selects_no_choice():
    prompt = get_prompt("Do you keep what you make or give it away?")

    assert prompt.choices["Keep it"] not in answer_prompt(prompt.text, "its for my grandad")


def test_found_pet_ends_the_difficult_thread(conversation):
    conversation.send_message("my hamster escaped")

    assert conversation.send_message("we found him").topic is ConversationTopic.PETS


def test_story_without_a_subject_continues_with_the_people_in_it(conversation):
    for text in ("we made a den", "with my cousin", "we put a blanket on top"):
        reply = conversation.send_message(text)

    assert "like to talk about" not in reply.text


@pytest.mark.parametrize(
    ("text", "unexpected_text"),
    [
        ("she said i copied her but i didnt", "Owning up"),
        ("dogs are always happy to see you", "Bye"),
        ("we are making shields", "streak"),
        ("my brother was so jealous", "wish you had"),
        ("how do i get past the boss", "won’t help"),
        ("i live at my dads on weekends", "keep details"),
        ("how far is mars from the sun", "150 million"),
        ("whats the highest mountain in wales", "Everest"),
        ("mum nearly died when she saw the price", "sad news"),
    ],
)
def test_lookalike_does_not_match_an_intent(conversation, text, unexpected_text):
    assert unexpected_text not in conversation.send_message(text).text


def test_dilemma_choice_is_not_taken_for_a_subject():
    prompt = get_prompt("Would you rather have a pet dragon or a pet robot?")

    assert answer_prompt(prompt.text, "dragon") == prompt.choices["A dragon"]


def test_remark_that_asks_a_question_gets_no_follow_up(conversation):
    assert conversation.send_message("im so excited").text.endswith("What’s happening?")


def test_verb_lets_is_not_expanded():
    assert prepare_words("she never lets me") == "she never lets me"
