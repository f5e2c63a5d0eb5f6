"""A certificate chain with the structure and extensions of Apple's."""

from base64 import b64encode
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


def create_ec_key():
    return ec.generate_private_key(ec.SECP256R1())


def format_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


class CertificateChain:
    def __init__(self):
        root_key, intermediate_key, self._leaf_key = (create_ec_key() for _ in range(3))
        self.root_certificate = _create_certificate("Root", root_key, "Root", root_key)
        self._certificates = [
            _create_certificate("Leaf", self._leaf_key, "Issuer", intermediate_key, LEAF_OID),
            _create_certificate("Issuer", intermediate_key, "Root", root_key, INTERMEDIATE_OID),
            self.root_certificate,
        ]

    def sign_payload(self, payload):
        x5c = [b64encode(certificate).decode() for certificate in self._certificates]
        return jwt.encode(payload, jwt.Key.load(self._leaf_key, "ES256"), "ES256", {"x5c": x5c})


def _create_certificate(subject_name, subject_key, issuer_name, issuer_key, marker_oid=None):
    is_authority = subject_name != "Leaf"
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={subject_name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(subject_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2045, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(subject_key.public_key()), False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), False
        )
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(serialization.Encoding.DER)
