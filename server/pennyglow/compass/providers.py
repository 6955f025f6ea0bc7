from pennyglow.compass.classification.default import create_default_classifier
from pennyglow.compass.classification.interface import Classifier
from pennyglow.compass.replies.default_generator import create_default_reply_generator
from pennyglow.compass.replies.interface import ReplyGenerator
from pennyglow.compass.replies.model_server import ModelServerReplyGenerator, ModelServerSettings
from pennyglow.services import Services


def create_compass_services() -> Services:
    classifier = create_default_classifier()
    reply_generator = create_default_reply_generator()
    model_settings = ModelServerSettings()
    if model_settings.url:
        reply_generator = ModelServerReplyGenerator(model_settings, classifier, reply_generator)
    return {Classifier: classifier, ReplyGenerator: reply_generator}
