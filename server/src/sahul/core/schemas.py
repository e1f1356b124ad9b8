"""The base of all API schemas, and the envelopes that they share."""

from typing import Generic, Literal, TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

# The first element of the app's query keys.
Topic = Literal[
    "me",
    "jobs",
    "applications",
    "bookings",
    "attendance",
    "sites",
    "teams",
    "dashboard",
    "payments",
    "threads",
    "notifications",
    "workers",
    "seekers",
    "ratings",
    "rewards",
    "purchases",
    "tickets",
]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None


class DataChange(Schema):
    topics: list[Topic]
