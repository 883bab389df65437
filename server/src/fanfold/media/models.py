from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.database import Base, CreatedAt, UuidPrimaryKey


class Image(Base):
    """An uploaded image. The file store holds one JPEG of it for each ImageSize."""

    __tablename__ = "images"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # True while a product that shows the image is taken down. The files are kept but not served.
    is_hidden: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreatedAt]
