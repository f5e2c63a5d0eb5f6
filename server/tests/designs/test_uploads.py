import asyncio
import tempfile

import httpx
import pytest
from PIL import Image

from lunula.web import uploads
from lunula.web.uploads import MEGABYTE
from tests.helpers.api_user import get_error
from tests.helpers.images import PHOTO, create_flat_image, create_noise_png, save_image

CHUNK_SIZE = 64 * 1024


class ChunkedUpload:
    """Sends a generation request chunk by chunk, and counts the bytes that the server takes."""

    def __init__(self, user, image, has_content_length=True):
        request = user.build_generation_request(user.reserve_design(), image)
        self.body = request.read()
        self.headers = dict(request.headers)
        if not has_content_length:
            del self.headers["content-length"]
        self.sent_byte_count = 0
        self.is_stalling = False

    def post_request(self, app):
        return asyncio.run(self._send_request(app))

    async def _send_request(self, app):
        async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
            return await client.post(
                "http://localhost/designs/generate",
                headers=self.headers,
                content=self._stream_body(),
            )

    async def _stream_body(self):
        for start in range(0, len(self.body), CHUNK_SIZE):
            self.sent_byte_count += CHUNK_SIZE
            yield self.body[start : start + CHUNK_SIZE]
            if self.is_stalling:
                await asyncio.Event().wait()


@pytest.mark.parametrize(
    ("image", "expected_error"),
    [
        pytest.param(b"", (422, "empty_image"), id="empty"),
        pytest.param(b"%PDF-1.7 text", (415, "unsupported_image"), id="pdf"),
        pytest.param(PHOTO[: len(PHOTO) // 2], (422, "corrupt_image"), id="truncated"),
        pytest.param(create_flat_image(511, 900), (422, "image_too_small"), id="small"),
        pytest.param(
            save_image(Image.new("1", (5001, 5000)), "PNG"), (413, "image_too_large"), id="pixels"
        ),
    ],
)
def test_bad_image_names_cause_and_is_refunded(pack_user, image, expected_error):
    assert get_error(pack_user.post_generation(pack_user.reserve_design(), image)) == expected_error
    assert get_error(pack_user.post_nail_check(image)) == expected_error
    assert pack_user.get_balance() == 10


@pytest.mark.parametrize(
    "fields", [{"shape": "square"}, {"colorHex": "red"}, {"colorHex": "#B3122E\n"}]
)
def test_invalid_option_names_field_and_is_refunded(pack_user, fields):
    response = pack_user.post_generation(pack_user.reserve_design(), **fields)

    assert get_error(response) == (422, "invalid_request")
    assert next(iter(fields)) in response.json()["message"]
    assert pack_user.get_balance() == 10


def test_file_name_and_content_type_are_ignored(user):
    files = {"image": ("photo.txt", create_flat_image(image_format="PNG"), "text/plain")}

    response = user.send_request("POST", "/photos/detect-nails", data={"kind": "hand"}, files=files)

    assert response.status_code == 200


@pytest.mark.parametrize(
    "content_type", ["application/json", "multipart/form-data", "multipart/form-data; boundary=x"]
)
def test_malformed_body_returns_422(user, content_type):
    headers = {**user.headers, "Content-Type": content_type}

    response = user.client.post("/designs/generate", headers=headers, content=b"{}")

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(("extra_byte_count", "expected_status"), [(0, 200), (1, 413)])
def test_image_size_limit_is_20_megabytes(pack_user, extra_byte_count, expected_status):
    image = PHOTO.ljust(20 * MEGABYTE + extra_byte_count, b"\0")

    assert (
        pack_user.post_generation(pack_user.reserve_design(), image).status_code == expected_status
    )


@pytest.mark.parametrize(
    ("has_content_length", "max_sent_byte_count"), [(True, CHUNK_SIZE), (False, 21 * MEGABYTE)]
)
def test_oversized_upload_is_refunded_without_reading_rest(
    app, pack_user, has_content_length, max_sent_byte_count
):
    upload = ChunkedUpload(pack_user, bytes(30 * MEGABYTE), has_content_length)

    assert get_error(upload.post_request(app)) == (413, "image_too_large")
    assert upload.sent_byte_count <= max_sent_byte_count
    assert pack_user.get_balance() == 10


def test_unauthenticated_upload_is_refused_before_it_is_read(app, pack_user):
    upload = ChunkedUpload(pack_user, PHOTO)
    upload.headers["authorization"] = "Bearer unknown"

    assert get_error(upload.post_request(app)) == (401, "unknown_user")
    assert upload.sent_byte_count == 0


def test_stalled_upload_times_out_and_is_refunded(app, pack_user, monkeypatch):
    monkeypatch.setattr(uploads, "UPLOAD_TIMEOUT_SECONDS", 0.2)
    upload = ChunkedUpload(pack_user, bytes(MEGABYTE))
    upload.is_stalling = True

    assert get_error(upload.post_request(app)) == (408, "request_timeout")
    assert pack_user.get_balance() == 10


@pytest.mark.settings(upload_buffer_megabytes=1)
def test_full_upload_buffer_returns_503_and_is_released(pack_user):
    response = pack_user.post_generation(pack_user.reserve_design(), bytes(2 * MEGABYTE))

    assert get_error(response) == (503, "server_busy")
    assert pack_user.get_balance() == 10
    assert pack_user.post_generation(pack_user.reserve_design()).status_code == 200


def test_5_megabyte_upload_writes_no_file(pack_user, monkeypatch, tmp_path):
    """Starlette's temporary files have no name, so the test makes creating one fail."""
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path / "missing"))
    image = create_noise_png(5 * MEGABYTE)

    assert pack_user.post_generation(pack_user.reserve_design(), image).status_code == 200
    assert pack_user.post_nail_check(image).status_code == 200
