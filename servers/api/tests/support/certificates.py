import subprocess


def create_certificate(directory):
    """Returns the paths of a self-signed certificate for 127.0.0.1 and of its key."""
    certificate_path, key_path = directory / "certificate.pem", directory / "key.pem"
    subprocess.run(
        [
            *("openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=test"),
            *("-addext", "subjectAltName=IP:127.0.0.1"),
            *("-out", certificate_path, "-keyout", key_path),
        ],
        check=True,
        capture_output=True,
    )
    return certificate_path, key_path
