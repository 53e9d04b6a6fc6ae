from typing import Annotated
from uuid import UUID

from pydantic import InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from safardesk.core.schema import Schema


class UploadForm(Schema):
    file: Annotated[InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})]


class UploadResponse(Schema):
    id: UUID
    file_name: str
    content_type: str
    size_bytes: int
