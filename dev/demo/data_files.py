"""Reads the files in data/ and templates/. Both are Jinja templates."""

from pathlib import Path
from typing import Any

import yaml
from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from dev.demo.dates import format_weekday

DATA_DIRECTORY = Path(__file__).with_name("data")

environment = Environment(
    loader=FileSystemLoader([DATA_DIRECTORY, Path(__file__).with_name("templates")]),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
)
environment.globals["weekday"] = format_weekday


def render_template(name: str, /, **variables: Any) -> str:
    return environment.get_template(name).render(variables)


def load_data(name: str, /, **variables: Any) -> Any:
    return yaml.load(render_template(name, **variables), yaml.CSafeLoader)
