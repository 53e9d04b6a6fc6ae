from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.model import Entity


class Upload(Entity):
    """A private file of an agency. The feature that refers to it authorises access.

    Refer to it by a foreign key, or `deletion/uploads.py` deletes it as unattached.
    """

    __tablename__ = "uploads"

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    file_name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]

    @property
    def is_image(self) -> bool:
        return self.content_type.startswith("image/")
