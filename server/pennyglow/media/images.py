"""Re-encodes an upload as upright JPEG files that carry no metadata."""

import io
import struct
import threading
from dataclasses import dataclass

import gevent
from PIL import Image, ImageOps

from pennyglow.api.errors import ApiError
from pennyglow.media.errors import ImageTooLargeError, InvalidImageError
from pennyglow.media.storage import ImageVariant

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_CONCURRENT_DECODE_COUNT = 2
ACCEPTED_FORMATS = ("JPEG", "PNG")


@dataclass(frozen=True)
class Encoding:
    max_edge_pixels: int
    quality: int
    subsampling: str = "4:2:0"


PHOTO_ENCODING = Encoding(max_edge_pixels=1600, quality=82)
THUMBNAIL_ENCODING = Encoding(max_edge_pixels=640, quality=75)
# 600 dpi across a 3.5 inch card. Full chroma resolution keeps coloured text sharp.
PRINT_ENCODING = Encoding(max_edge_pixels=2100, quality=95, subsampling="4:4:4")

_decode_semaphore = threading.BoundedSemaphore(MAX_CONCURRENT_DECODE_COUNT)


def convert_image(content: bytes, encoding: Encoding) -> dict[ImageVariant, bytes]:
    """Encode content and its thumbnail in the thread pool, so that other greenlets keep running."""
    if len(content) > MAX_FILE_BYTES:
        raise ImageTooLargeError(f"file exceeds {MAX_FILE_BYTES} bytes")
    with _decode_semaphore:
        result: dict[ImageVariant, bytes] | ApiError = gevent.get_hub().threadpool.apply(
            _encode_variants, (content, encoding)
        )
    if isinstance(result, ApiError):
        raise result
    return result


def _encode_variants(content: bytes, encoding: Encoding) -> dict[ImageVariant, bytes] | ApiError:
    """Return a refusal instead of raising it, since gevent logs what its thread pool raises."""
    try:
        image = _decode_image(content, encoding.max_edge_pixels)
        return {
            ImageVariant.FULL: _encode_jpeg(image, encoding),
            ImageVariant.THUMBNAIL: _encode_jpeg(image, THUMBNAIL_ENCODING),
        }
    except Image.DecompressionBombError:
        return ImageTooLargeError(f"image exceeds {MAX_PIXEL_COUNT} pixels")
    # Pillow reports a damaged Exif block with whichever error its parser meets first.
    except (OSError, SyntaxError, ValueError, LookupError, TypeError, struct.error):
        return InvalidImageError("file is not a complete JPEG or PNG image")


def _decode_image(content: bytes, max_edge_pixels: int) -> Image.Image:
    # Opening reads the header only, so an oversized image allocates no pixel buffer.
    with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        # A JPEG decodes directly at a fraction of its size if reducing_gap permits.
        source.thumbnail((max_edge_pixels, max_edge_pixels), reducing_gap=1.0)
        upright_image = ImageOps.exif_transpose(source).convert("RGBA")
    # A new image has none of the source's metadata, and its white ground replaces transparency.
    image = Image.new("RGB", upright_image.size, "white")
    image.paste(upright_image, mask=upright_image)
    return image


def _encode_jpeg(image: Image.Image, encoding: Encoding) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((encoding.max_edge_pixels, encoding.max_edge_pixels))
    output = io.BytesIO()
    resized_image.save(
        output, "JPEG", quality=encoding.quality, subsampling=encoding.subsampling, optimize=True
    )
    return output.getvalue()
