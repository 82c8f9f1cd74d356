"""The diagnostics table. No column identifies a device, a client address or a song."""

from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from sixstem.database import Base


class DiagnosticsRecord(Base):
    __tablename__ = "diagnostics_events"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    name: Mapped[str]
    app_version: Mapped[str]
    platform: Mapped[str]
    values: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
