"""Serves an exported web build."""

from pathlib import Path

from flask import Flask, Response
from werkzeug.exceptions import NotFound


def create_web_app(build_directory: Path) -> Flask:
    app = Flask(__name__, static_folder=build_directory.resolve(), static_url_path="")

    # The build is a single-page application that routes every other path itself.
    @app.errorhandler(NotFound)
    def send_index(_error: NotFound) -> Response:
        return app.send_static_file("index.html")

    return app
