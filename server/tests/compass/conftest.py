import pytest

from pennyglow.compass.classification.interface import Classifier
from pennyglow.compass.models import CompassAgreement
from pennyglow.compass.replies.interface import Reply, ReplyGenerator
from pennyglow.wellbeing.labels import ConversationTopic
from tests.compass.fakes import create_fake_classifier
from tests.support import ApiClient, save_record


class EchoReplyGenerator:
    def __init__(self):
        self.requests = []

    def generate_reply(self, request):
        self.requests.append(request)
        return Reply(f"Reply to {request.text}", ("Yes",), topic=ConversationTopic.SCHOOL)


@pytest.fixture
def classifier(services):
    services[Classifier] = create_fake_classifier()
    return services[Classifier]


@pytest.fixture
def reply_generator(services):
    services[ReplyGenerator] = EchoReplyGenerator()
    return services[ReplyGenerator]


@pytest.fixture
def chat_client(child, classifier, reply_generator):
    """The device of a child who has agreed to the notice."""
    save_record(CompassAgreement(child_id=child.id))
    return ApiClient(child)
