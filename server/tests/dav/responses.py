"""Responses of DAV servers that behave differently from Radicale."""

from werkzeug import Response


def build_multistatus(*elements, prolog=""):
    namespaces = 'xmlns="DAV:" xmlns:C="urn:ietf:params:xml:ns:caldav"'
    return Response(
        f"{prolog}<multistatus {namespaces}>{''.join(elements)}</multistatus>", 207, mimetype="text/xml"
    )


def build_resource(href, properties):
    propstat = f"<propstat><prop>{properties}</prop><status>HTTP/1.1 200 OK</status></propstat>"
    return f"<response><href>{href}</href>{propstat}</response>"


def build_status(href, status):
    return f"<response><href>{href}</href><status>HTTP/1.1 {status}</status></response>"


def override_method(method, response):
    return lambda request: response if request.method == method else None
