"""Turns a stored notification into text."""

import json
from typing import NamedTuple

from sqlalchemy import Text, cast, select
from sqlalchemy.orm import aliased

from sahul.core.translation import Language, translate
from sahul.notifications.models import Category, Notification
from sahul.notifications.schemas import NotificationContent
from sahul.users.models import User

_Actor = aliased(User)


class Template(NamedTuple):
    """What a notification's text depends on. It is hashable, so equal ones render once."""

    category: Category
    kind: str
    link: str
    parameters_json: str
    actor_name: str | None


TEMPLATE_COLUMNS = (
    Notification.category,
    Notification.kind,
    Notification.link,
    cast(Notification.parameters, Text).label("parameters_json"),
    select(_Actor.display_name)
    .where(_Actor.id == Notification.actor_id)
    .correlate(Notification)
    .scalar_subquery()
    .label("actor_name"),
)


def render_template(template: Template, language: Language) -> NotificationContent:
    parameters = {"actor_name": template.actor_name, **json.loads(template.parameters_json)}
    return NotificationContent(
        category=template.category,
        kind=template.kind,
        title=translate(language, f"notifications.{template.kind}.title", **parameters),
        body=translate(language, f"notifications.{template.kind}.body", **parameters),
        link=template.link,
    )
