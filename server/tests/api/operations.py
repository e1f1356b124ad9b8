"""Every operation of the OpenAPI file, and a valid request for each."""

from dataclasses import dataclass
from typing import Any

from sahul.app import create_api
from tests.fixtures.factory import create_jpeg

OPENAPI = create_api().openapi()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict[str, Any]

    def __str__(self):
        return f"{self.method} {self.path}"

    def get_body_schema(self):
        content = self.definition.get("requestBody", {}).get("content", {})
        for media_type in content.values():
            schema = media_type["schema"].get("anyOf", [media_type["schema"]])[0]
            return OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]]
        return None

    def list_query_parameters(self):
        return [item for item in self.definition.get("parameters", []) if item["in"] == "query"]

    def build_url(self, values):
        """`{id}` is the value named by the path's first segment, such as `jobs`."""
        return self.path.format_map(values | {"id": values.get(self.path.split("/")[1])})

    def build_request(self, values):
        """Fill the required inputs, and the optional ones that name a record, from `values`."""

        def select_values(names, required_names):
            return {
                name: values[name]
                for name in names
                if name in required_names or (name in values and name.endswith("Id"))
            }

        parameters = self.list_query_parameters()
        request = {
            "method": self.method,
            "url": self.build_url(values),
            "params": select_values(
                [item["name"] for item in parameters],
                [item["name"] for item in parameters if item["required"]],
            ),
        }
        if schema := self.get_body_schema():
            if "file" in schema["properties"]:
                request["files"] = {"file": ("photo.jpg", create_jpeg())}
                request["params"] |= {"photoId": values["newId"]} if "threads" in self.path else {}
            else:
                required_names = [*schema.get("required", []), "body"]
                request["json"] = select_values(schema["properties"], required_names)
        return request


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, methods in OPENAPI["paths"].items()
    for method, definition in methods.items()
]

SESSION_ENDING_OPERATIONS = {"POST /auth/sign-out", "DELETE /me"}
