"""The host of remote images in demo and test mail. Its log shows whether a message loaded anything."""

from flask import Flask, Response, request

from dev.demo.pictures import PICTURES, draw_picture

DEFAULT_PICTURE = "sunrise.png"


def create_image_app(request_log: list[str]) -> Flask:
    """Answer every path with a picture, and append the path and query to `request_log`."""
    app = Flask(__name__, static_folder=None)

    @app.before_request
    def log_request() -> None:
        request_log.append(request.full_path.removesuffix("?"))

    @app.get("/<path:filename>")
    def get_picture(filename: str) -> Response:
        picture = draw_picture(filename if filename in PICTURES else DEFAULT_PICTURE)
        return Response(picture, mimetype="image/png", headers={"Cache-Control": "no-store"})

    return app
