from io import BytesIO

import pytest
from PIL import ExifTags, Image

from safardesk.extensions import db
from safardesk.uploads.models import Upload
from safardesk.uploads.service import read_upload, send_upload
from tests.support.api import get_json
from tests.support.uploads import PDF_BYTES, create_upload_id, encode_image, post_upload


def open_stored_image(client, data):
    return Image.open(BytesIO(read_upload(db.session.get(Upload, create_upload_id(client, data)))))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_photo_is_stored_as_jpeg(client, image_format):
    assert open_stored_image(client, encode_image(image_format)).format == "JPEG"


def test_photo_is_rotated_by_its_exif_orientation(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert open_stored_image(client, encode_image(size=(60, 40), exif=exif)).size == (40, 60)


def test_transparency_becomes_white(client):
    image = open_stored_image(client, encode_image("PNG", mode="RGBA", color=(0, 0, 0, 0)))

    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_name_from_a_phone_is_decoded(client):
    assert get_json(post_upload(client, PDF_BYTES, "PAN%20card.pdf"))["fileName"] == "PAN_card.pdf"


def test_type_comes_from_the_content_not_the_name(client):
    upload = get_json(post_upload(client, PDF_BYTES, "पासपोर्ट.jpg"))

    assert (upload["fileName"], upload["contentType"]) == ("document.pdf", "application/pdf")


@pytest.mark.parametrize(
    ("create_data", "expected_code"),
    [
        (lambda: b"<html></html>", "unsupported_file"),
        (lambda: b"", "unsupported_file"),
        (lambda: encode_image(size=(600, 400))[:2000], "damaged_file"),
        (lambda: PDF_BYTES[:30], "damaged_file"),
        (lambda: encode_image("PNG", size=(8000, 7000), mode="1", color=0), "image_too_large"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(client, create_data, expected_code):
    assert post_upload(client, create_data()).json["details"]["fields"] == {"file": expected_code}


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(15 * 2**20, 200), (15 * 2**20 + 1, 413)])
def test_limit_is_15_megabytes(client, size_bytes, expected_status):
    assert post_upload(client, PDF_BYTES.ljust(size_bytes)).status_code == expected_status


def test_pdf_is_served_as_an_uncached_attachment(app, client):
    upload = db.session.get(Upload, create_upload_id(client, PDF_BYTES))

    with app.test_request_context():
        headers = send_upload(upload).headers

    assert headers["Content-Disposition"] == "attachment; filename=scan.pdf"
    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("private, no-store", "nosniff")
