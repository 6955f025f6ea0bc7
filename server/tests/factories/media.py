import io
import uuid

from PIL import Image

from pennyglow.media.models import Photo, PhotoContext
from pennyglow.media.storage import ImageVariant, MediaStorage
from pennyglow.services import get_service
from tests.support import save_record


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", color="teal", **options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def create_photo(child, **overrides):
    """An unattached, pending chore photo with its files."""
    defaults = {"id": uuid.uuid4(), "child_id": child.id, "context": PhotoContext.CHORE}
    photo = Photo(**defaults | overrides)
    images = dict.fromkeys(ImageVariant, encode_image())
    get_service(MediaStorage).write_photo(child.id, photo.id, images)
    return save_record(photo)


def list_media_files(settings):
    return sorted(path for path in settings.media_directory.rglob("*") if path.is_file())
