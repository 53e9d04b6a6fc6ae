from io import BytesIO

from PIL import Image

from tests.support.api import get_json

PDF_BYTES = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


def encode_image(image_format="JPEG", *, size=(60, 40), mode="RGB", color="navy", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def post_upload(client, data, file_name="scan.jpg"):
    return client.send("POST", "/uploads", data={"file": (BytesIO(data), file_name)})


def create_upload_id(client, data=None):
    return get_json(post_upload(client, data or encode_image()))["id"]
