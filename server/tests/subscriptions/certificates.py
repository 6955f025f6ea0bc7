"""A certificate chain shaped like the App Store's, under a root that the tests generate."""

import base64
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

SIGNER_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
OTHER_OID = "1.2.3.4"


class Identity:
    """A key and its certificate, which is self-signed if there is no issuer."""

    def __init__(self, name, issuer=None, oid=OTHER_OID, *, is_authority=True, expiry_year=2030):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        self.issuer = issuer or self
        certificate = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(self.issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
            .not_valid_after(datetime(expiry_year, 1, 1, tzinfo=UTC))
            .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
            .add_extension(
                x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00"), critical=False
            )
            .sign(self.issuer.key, SHA256())
        )
        self.der = certificate.public_bytes(Encoding.DER)

    def sign_payload(self, payload, key=None):
        chain = [self, self.issuer, self.issuer.issuer]
        headers = {"x5c": [base64.b64encode(identity.der).decode() for identity in chain]}
        return jwt.encode(payload, key or self.key, "ES256", headers)


ROOT = Identity("Root")
INTERMEDIATE = Identity("Intermediate", ROOT, INTERMEDIATE_OID)


def create_signer(issuer=INTERMEDIATE, oid=SIGNER_OID, **options):
    return Identity("Signer", issuer, oid, is_authority=False, **options)


SIGNER = create_signer()
