"""Verification of a JWS from the App Store, whose x5c header holds its certificate chain."""

import base64
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from pennyglow.clock import get_current_time

# Apple's root also certifies developers' keys. Only the App Store's chain has these extensions.
SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


def decode_signed_payload(signed_payload: str, root: x509.Certificate) -> dict[str, Any]:
    """Return the claims, or raise ValueError unless the App Store signed them under root."""
    try:
        # The header's third certificate is a copy of the root, which proves nothing.
        encoded_signer, encoded_intermediate, _ = jwt.get_unverified_header(signed_payload)["x5c"]
        intermediate = _load_certificate(encoded_intermediate, root, INTERMEDIATE_OID)
        key = _load_certificate(encoded_signer, intermediate, SIGNER_OID).public_key()
        if not isinstance(key, EllipticCurvePublicKey):
            raise ValueError("signer's key is not an elliptic curve key")
        return jwt.decode(signed_payload, key, algorithms=["ES256"])
    except (jwt.PyJWTError, InvalidSignature, x509.ExtensionNotFound, KeyError, TypeError) as error:
        raise ValueError("signed_payload has no valid App Store signature") from error


def _load_certificate(
    encoded_certificate: str, issuer: x509.Certificate, required_oid: x509.ObjectIdentifier
) -> x509.Certificate:
    certificate = x509.load_der_x509_certificate(base64.b64decode(encoded_certificate))
    certificate.verify_directly_issued_by(issuer)
    certificate.extensions.get_extension_for_oid(required_oid)
    if not issuer.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise ValueError("issuer is not a certificate authority")
    now = get_current_time()
    if not certificate.not_valid_before_utc <= now <= certificate.not_valid_after_utc:
        raise ValueError(f"certificate is not valid at {now}")
    return certificate
