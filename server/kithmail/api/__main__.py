"""Prints the OpenAPI document. It needs no settings and no database."""

import json

from flask import Flask

from kithmail.api import init_api

print(json.dumps(init_api(Flask(__name__)).spec.to_dict(), indent=2))
