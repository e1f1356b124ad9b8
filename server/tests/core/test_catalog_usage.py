"""Compares the English catalog with the strings in the source."""

import ast
import re
from pathlib import Path

import sahul
from sahul.core import errors
from sahul.core.translation import Language, load_catalog

SOURCE_DIRECTORY = Path(sahul.__file__).parent
NODES = [
    node
    for path in SOURCE_DIRECTORY.rglob("*.py")
    for node in ast.walk(ast.parse(path.read_text()))
]
KEYS = {re.sub(r"\.(one|other)$", "", key) for key in load_catalog(Language.ENGLISH)}
# `translate` builds these from a parameter's name and value.
ENUM_PREFIXES = ("skill.", "level.", "mark.", "method.")
# Built from a literal code or kind, which is checked instead.
CODE_PATTERN = re.compile(r"errors\.(\w+)|notifications\.(\w+)\.(?:title|body)")


def find_literals():
    template_text = "".join(path.read_text() for path in SOURCE_DIRECTORY.rglob("*.html"))
    python_literals = {node.value for node in NODES if isinstance(node, ast.Constant)}
    return python_literals | set(re.findall(r"""["']([\w.]+)["']""", template_text))


def find_format_patterns():
    """Return a pattern for each f-string that could build a key, code or kind."""
    patterns = {
        "".join(
            re.escape(part.value) if isinstance(part, ast.Constant) else r"\w+"
            for part in node.values
        )
        for node in NODES
        if isinstance(node, ast.JoinedStr)
    }
    return [pattern for pattern in patterns if re.search("[a-z]{3}", pattern)]


def test_every_key_is_used():
    literals, patterns = find_literals(), find_format_patterns()

    def is_used(key):
        match = CODE_PATTERN.fullmatch(key)
        name = (match[1] or match[2]) if match else key
        return bool({key, name} & literals) or any(re.fullmatch(item, name) for item in patterns)

    assert [key for key in KEYS if not key.startswith(ENUM_PREFIXES) and not is_used(key)] == []


def test_every_raised_error_code_has_a_message():
    error_classes = [name for name in vars(errors) if name.endswith("Error")]
    codes = {
        node.args[0].value
        for node in NODES
        if isinstance(node, ast.Call)
        and getattr(node.func, "id", None) in {*error_classes, "create_field_error"}
        and node.args
        and isinstance(node.args[0], ast.Constant)
    }

    assert {f"errors.{code}" for code in codes} - KEYS == set()
