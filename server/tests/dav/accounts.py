"""The account that the DAV tests use, and a reverse proxy in front of its Radicale server."""

from werkzeug.test import Client

USERNAME = "ann@test.example"
PASSWORD = "pässwörd-密码"
HOME_PATH = "/ann%40test.example/"
CALENDAR_ID = f"{HOME_PATH}calendar/"


def forward_request(dav_server, request):
    return Client(dav_server.application).open(
        request.environ["RAW_URI"], method=request.method, headers=list(request.headers), data=request.data
    )
