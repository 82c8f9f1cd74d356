"""Request body of POST /diagnostics. No field can hold a sentence, a file name or a UUID."""

from typing import Annotated

from pydantic import Field, StrictBool, StringConstraints

from sixstem.schemas import Schema

SnakeCaseName = Annotated[str, StringConstraints(pattern=r"^[a-z][a-z0-9_]{0,39}$")]
Identifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_]{1,40}$")]
FiniteNumber = Annotated[float, Field(strict=True, allow_inf_nan=False)]


class DiagnosticsEvent(Schema):
    name: SnakeCaseName = Field(examples=["export_failed"])
    app_version: str = Field(pattern=r"^[A-Za-z0-9.+-]{1,32}$", examples=["1.0.0"])
    platform: SnakeCaseName = Field(examples=["ios", "android"])
    values: dict[Identifier, StrictBool | FiniteNumber | Identifier] = Field(
        max_length=16, json_schema_extra={"additionalProperties": False}
    )


class DiagnosticsBatch(Schema):
    events: list[DiagnosticsEvent] = Field(min_length=1, max_length=50)
