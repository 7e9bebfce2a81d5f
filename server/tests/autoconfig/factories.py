def build_server(server_type, **overrides):
    tag = "outgoingServer" if server_type == "smtp" else "incomingServer"
    fields = {
        "hostname": f"{server_type}.provider.example",
        "port": 465 if server_type == "smtp" else 993,
        "socketType": "SSL",
        "username": "%EMAILADDRESS%",
        "authentication": "password-cleartext",
    } | overrides
    children = "".join(f"<{name}>{value}</{name}>" for name, value in fields.items())
    return f'<{tag} type="{server_type}">{children}</{tag}>'


def build_document(*servers):
    content = "".join(servers or (build_server("imap"), build_server("smtp")))
    provider = f"<emailProvider><displayName>Provider</displayName>{content}</emailProvider>"
    return f'<?xml version="1.0"?><clientConfig>{provider}</clientConfig>'.encode()
