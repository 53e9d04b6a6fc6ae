"""Identifies a file by its content, and re-encodes photos."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from safardesk.core.errors import InvalidFieldsError

IMAGE_FORMATS = ["JPEG", "PNG", "HEIF"]
# Applies to what is decoded. A larger JPEG is decoded at a fraction of its size.
MAX_DECODED_PIXEL_COUNT = 50_000_000
MAX_STORED_SIDE_PIXELS = 2400
PDF_MARKER_SEARCH_BYTES = 1024

register_heif_opener()
# Pillow's default refuses the 200 MP photos of recent phones.
Image.MAX_IMAGE_PIXELS = 250_000_000


@dataclass(frozen=True)
class FileContent:
    data: bytes
    content_type: str
    extension: str


def convert_to_jpeg(data: bytes, max_side_pixels: int) -> bytes:
    """Return the image upright, on white, without metadata and within `max_side_pixels`."""
    bounds = (max_side_pixels, max_side_pixels)
    try:
        image = Image.open(BytesIO(data), formats=IMAGE_FORMATS)
        image.draft("RGB", bounds)
        if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
            raise InvalidFieldsError({"file": "image_too_large"})
        image.load()
        image.thumbnail(bounds)
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except UnidentifiedImageError:
        raise InvalidFieldsError({"file": "unsupported_file"}) from None
    except Image.DecompressionBombError:
        raise InvalidFieldsError({"file": "image_too_large"}) from None
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        raise InvalidFieldsError({"file": "damaged_file"}) from None

    flat_image = Image.new("RGB", upright_image.size, "white")
    flat_image.paste(upright_image, mask=upright_image)
    output = BytesIO()
    flat_image.save(output, "JPEG", quality=88)
    return output.getvalue()


def normalize_content(data: bytes) -> FileContent:
    """Return a PDF unchanged and a JPEG, PNG or HEIC image as a JPEG. Raise a 422 for anything else."""
    if not data.lstrip().startswith(b"%PDF-"):
        return FileContent(convert_to_jpeg(data, MAX_STORED_SIDE_PIXELS), "image/jpeg", "jpg")
    if b"%%EOF" not in data.rstrip(b"\0\r\n ")[-PDF_MARKER_SEARCH_BYTES:]:
        raise InvalidFieldsError({"file": "damaged_file"})
    return FileContent(data, "application/pdf", "pdf")
