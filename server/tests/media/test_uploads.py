import errno
import io
import os
import struct
import zlib

import pytest
from PIL import ExifTags, Image, ImageFile

from pennyglow.media.errors import InvalidImageError
from pennyglow.media.images import MAX_FILE_BYTES, PHOTO_ENCODING, convert_image
from pennyglow.media.service import MAX_UNATTACHED_PHOTO_COUNT
from tests.factories.families import create_child, lapse_family
from tests.factories.media import create_photo, encode_image, list_media_files
from tests.support import ApiClient, create_id, dump_database, run_concurrently


def upload_image(client, content, photo_id=None, context="chore"):
    file = (io.BytesIO(content), "photo.jpg")
    return client.post(
        "/media", data={"id": photo_id or create_id(), "context": context, "file": file}
    )


@pytest.fixture
def convert_upload(child_client, parent_client):
    """Upload content and return the image that a parent then receives."""

    def convert(content, context="chore", path_suffix=""):
        photo_id = upload_image(child_client, content, context=context).json["id"]
        return Image.open(io.BytesIO(parent_client.get(f"/media/{photo_id}{path_suffix}").data))

    return convert


def declare_png_size(width, height):
    """Return a small PNG whose header declares another size."""
    content = encode_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def test_upload_is_pending(child_client):
    photo_id = create_id()

    response = upload_image(child_client, encode_image(), photo_id)

    assert (response.status_code, response.json) == (201, {"id": photo_id, "state": "pending"})


def test_rotated_photo_is_stored_upright_at_1600_pixels(convert_upload):
    source = Image.new("L", (4032, 3024), "black")
    source.paste(255, (0, 0, 2016, 3024))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = io.BytesIO()
    source.save(content, "JPEG", exif=exif)

    image = convert_upload(content.getvalue())

    assert image.size == (1200, 1600)
    assert [image.getpixel((600, y)) for y in (100, 1500)] == [(255, 255, 255), (0, 0, 0)]


@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
def test_stored_image_has_no_metadata(convert_upload, path_suffix):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 30.0, 0.0)
    content = encode_image((4032, 3024), exif=exif, comment="Home", xmp=b"<x/>", icc_profile=b"icc")

    image = convert_upload(content, path_suffix=path_suffix)

    assert [segment_name for segment_name, _ in image.applist] == ["APP0"]


def test_thumbnail_is_640_pixels(convert_upload):
    assert convert_upload(encode_image((1600, 1200)), path_suffix="/thumbnail").size == (640, 480)


def test_small_photo_is_not_enlarged(convert_upload):
    assert convert_upload(encode_image((320, 240))).size == (320, 240)


def test_business_card_keeps_print_resolution(convert_upload):
    assert convert_upload(encode_image((2100, 1200), "PNG"), "business").size == (2100, 1200)


def test_transparency_becomes_white(convert_upload):
    content = encode_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    assert convert_upload(content).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "options",
    [
        {"mode": "L"},
        {"mode": "CMYK", "color": (0, 0, 0, 0)},
        {"progressive": True},
        {"exif": b"Exif\x00\x00malformed"},
        {"image_format": "PNG", "mode": "P"},
        {"image_format": "PNG", "mode": "LA"},
        {"image_format": "PNG", "mode": "1"},
    ],
    ids=str,
)
def test_encoding_variant_is_converted(convert_upload, options):
    image = convert_upload(encode_image((2000, 1000), **options))

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (1600, 800))


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"plain text",
        b"<svg/>",
        encode_image(image_format="GIF"),
        encode_image()[:-20],
        encode_image((1, 5000)),
    ],
    ids=["empty", "text", "svg", "gif", "truncated", "one pixel wide"],
)
def test_file_that_is_not_a_photo_is_refused(child_client, settings, content):
    response = upload_image(child_client, content)

    assert response.json["code"] == "invalid_image"
    assert list_media_files(settings) == []


@pytest.mark.filterwarnings("ignore::UserWarning")
def test_damaged_exif_is_converted_or_refused_without_a_server_error():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    content = encode_image((40, 30), exif=exif)
    start_index = content.index(b"Exif")
    outcomes = set()

    for index in range(start_index, start_index + len(exif.tobytes())):
        for value in (0, 3, 90):
            try:
                convert_image(
                    content[:index] + bytes([value]) + content[index + 1 :], PHOTO_ENCODING
                )
                outcomes.add("converted")
            except InvalidImageError:
                outcomes.add("refused")

    assert outcomes == {"converted", "refused"}


def test_request_without_file_is_refused(child_client):
    response = child_client.post("/media", data={"id": create_id(), "context": "chore"})

    assert response.status_code == 422


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(10_000, 5_001), (10_000, 10_000), (60_000, 60_000)], ids=str)
def test_more_than_50_megapixels_is_refused_without_decoding(child_client, monkeypatch, size):
    content = declare_png_size(*size)
    monkeypatch.delattr(ImageFile.ImageFile, "load_prepare")

    assert upload_image(child_client, content).json["code"] == "image_too_large"


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(MAX_FILE_BYTES, 201), (MAX_FILE_BYTES + 1, 413), (2 * MAX_FILE_BYTES, 413)],
)
def test_file_size_limit_is_10_megabytes(child_client, byte_count, expected_status):
    response = upload_image(child_client, encode_image().ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


def test_other_routes_keep_the_default_body_limit(child_client):
    assert child_client.post("/memories", json={"text": "x" * 300_000}).status_code == 413


def test_simultaneous_retries_store_one_photo(child_client, settings):
    photo_id, content = create_id(), encode_image()

    responses = run_concurrently(*[lambda: upload_image(child_client, content, photo_id)] * 3)

    assert [response.status_code for response in responses] == [201] * 3
    assert (len(dump_database()["photo"]), len(list_media_files(settings))) == (1, 2)


def test_upload_cannot_reuse_id_of_sibling_photo(family, child):
    sibling_client = ApiClient(create_child(family, name="Theo"))

    response = upload_image(sibling_client, encode_image(), str(create_photo(child).id))

    assert response.status_code == 404


def test_full_disk_is_retryable_and_leaves_no_file(child_client, settings, monkeypatch):
    def fail_on_second_file(_descriptor):
        if len(list_media_files(settings)) == 2:
            raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", fail_on_second_file)

    response = upload_image(child_client, encode_image())

    assert (response.status_code, response.json["code"]) == (503, "storage_unavailable")
    assert (dump_database()["photo"], list_media_files(settings)) == ([], [])


def test_unattached_uploads_are_limited(child_client, child):
    for _ in range(MAX_UNATTACHED_PHOTO_COUNT):
        create_photo(child)

    assert upload_image(child_client, encode_image()).json["code"] == "upload_limit_reached"


def test_lapsed_family_can_upload_photo_of_queued_item(child_client, family):
    lapse_family(family)

    assert upload_image(child_client, encode_image()).status_code == 201
