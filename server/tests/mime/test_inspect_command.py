from dev.inspect.message import inspect_message
from tests.mime.factories import build_part


def test_reports_message(tmp_path):
    path = tmp_path / "reply.eml"
    fields = ["From: Ivo <ivo@example.net>", "Subject: Re: Day", "Date: 4 Jan 2027 10:00 +0100"]
    path.write_bytes(build_part("A < B\n\n> Which?", "text/plain", *fields))
    assert inspect_message(str(path)) == {
        "file": str(path),
        "status": "ok",
        "subject": "Re: Day",
        "from": {"name": "Ivo", "email": "ivo@example.net"},
        "date": "2027-01-04T09:00:00Z",
        "visibleText": "A < B",
        "quotedText": "> Which?",
        "html": "<p>A &lt; B</p>",
        "hasRemoteImages": False,
        "attachments": [],
    }


def test_reports_missing_file(tmp_path):
    file = str(tmp_path / "absent.eml")
    assert inspect_message(file) == {"file": file, "error": "No such file or directory"}
