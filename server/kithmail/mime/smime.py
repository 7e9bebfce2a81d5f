"""Reads the content of opaque signed mail (RFC 8551 section 3.5.2). The signature is not verified."""

from asn1crypto.cms import ContentInfo

SMIME_TYPES = frozenset({"application/pkcs7-mime", "application/x-pkcs7-mime"})


def unwrap_signed_data(content: bytes) -> bytes | None:
    """Return the signed MIME entity, or None when `content` is encrypted, corrupt or only certificates."""
    try:
        container = ContentInfo.load(content)
        if container["content_type"].native != "signed_data":
            return None
        entity = container["content"]["encap_content_info"]["content"].native
    except (LookupError, RecursionError, TypeError, ValueError):
        return None
    return entity if isinstance(entity, bytes) else None
