"""Opens an envelope as docs/private-mode.md describes it, sharing no code with the app.

The end-to-end tests run it with a recovery code, a record id and an envelope as arguments.
"""

import base64
import sys

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

CROCKFORD_TO_RFC_4648 = str.maketrans(
    "0123456789ABCDEFGHJKMNPQRSTVWXYZ", "ABCDEFGHIJKLMNOPQRSTUVWXYZ234567", "- \n"
)


def decrypt_envelope(recovery_code, record_id, envelope):
    secret = base64.b32decode(recovery_code.translate(CROCKFORD_TO_RFC_4648))[:16]
    key = HKDF(SHA256(), 32, salt=None, info=b"pennyglow key").derive(secret)
    key_id = HKDF(SHA256(), 4, salt=None, info=b"pennyglow key id").derive(secret).hex()
    payload = base64.b64decode(envelope.removeprefix(f"pg1.{key_id}."), validate=True)
    associated_data = f"pg1.{key_id}.{record_id}".encode()
    return AESGCM(key).decrypt(payload[:12], payload[12:], associated_data).decode()


if __name__ == "__main__":
    sys.stdout.buffer.write(decrypt_envelope(*sys.argv[1:]).encode())
