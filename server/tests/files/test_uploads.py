from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.files.builders import PDF_CONTENT, build_image, post_file, upload_file, upload_pdf
from tests.support.responses import get_refusal

TEN_MB = 10 * 1024 * 1024


async def upload_and_download(client, content):
    file = await upload_file(client, content)
    return (await client.get(f"/files/{file['key']}")).content


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (PDF_CONTENT, "application/pdf"),
        (build_image("JPEG"), "image/jpeg"),
        (build_image("JPEG", mode="CMYK"), "image/jpeg"),
        (build_image("PNG", mode="P"), "image/png"),
        (build_image("WEBP"), "image/jpeg"),
        (build_image("WEBP", mode="RGBA"), "image/png"),
    ],
    ids=["pdf", "jpeg", "cmyk jpeg", "png", "webp", "transparent webp"],
)
async def test_type_is_judged_by_content(worker_client, content, expected):
    file = await upload_file(worker_client, content, name="notes.txt")

    assert file["contentType"] == expected


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image("GIF"), build_image(size=(400, 400))[:900]],
    ids=["empty", "svg", "gif", "truncated"],
)
async def test_other_content_is_refused(worker_client, services, content):
    response = await post_file(worker_client, content, name="receipt.jpg")

    assert get_refusal(response) == (422, "unsupported_file")
    assert services.file_store.list().collect() == []


async def test_file_of_10_mb_is_accepted(worker_client):
    assert (await post_file(worker_client, PDF_CONTENT.ljust(TEN_MB))).status_code == 201


@pytest.mark.parametrize("size_bytes", [TEN_MB + 1, 2 * TEN_MB])
async def test_file_over_10_mb_is_refused(worker_client, size_bytes):
    response = await post_file(worker_client, PDF_CONTENT.ljust(size_bytes))

    assert get_refusal(response) == (413, "too_large")


@pytest.mark.parametrize("side_px", [5001, 20_000])
async def test_image_over_the_pixel_limit_is_refused(worker_client, side_px):
    response = await post_file(worker_client, build_image("PNG", (side_px, side_px), mode="1"))

    assert get_refusal(response) == (413, "too_many_pixels")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_exif_is_removed(worker_client, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (40, 25, 0)}

    content = await upload_and_download(worker_client, build_image(image_format, exif=exif))

    assert dict(Image.open(BytesIO(content)).getexif()) == {}


async def test_comment_xmp_and_trailing_data_are_removed(worker_client):
    image = build_image(comment=b"40.4168", xmp=b"40.4168") + b"40.4168"

    assert b"40.4168" not in await upload_and_download(worker_client, image)


async def test_exif_orientation_is_applied_to_the_pixels(worker_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    content = await upload_and_download(worker_client, build_image(size=(40, 20), exif=exif))

    assert Image.open(BytesIO(content)).size == (20, 40)


@pytest.mark.parametrize(
    ("name", "expected"),
    [("../../note.exe", "note.pdf"), ("تقرير طبي.pdf", "تقرير طبي.pdf"), ("..", "file.pdf")],
)
async def test_name_loses_its_directory_and_takes_the_true_extension(worker_client, name, expected):
    assert (await upload_pdf(worker_client, name))["name"] == expected


async def test_body_without_a_file_is_refused(worker_client):
    response = await worker_client.post("/files", data={"file": "text"})

    assert (response.status_code, response.json()["fields"]) == (422, {"file": "Choose a file."})


async def test_malformed_multipart_body_is_refused(worker_client):
    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    response = await worker_client.post("/files", content=b"not multipart", headers=headers)

    assert response.status_code == 422


async def test_anonymous_upload_is_refused_before_its_body_is_read(anonymous_client):
    chunks = [b"--x\r\n"]

    async def stream_body():
        yield chunks.pop()

    response = await anonymous_client.post(
        "/files", content=stream_body(), headers={"Content-Type": "multipart/form-data; boundary=x"}
    )

    assert (response.status_code, len(chunks)) == (401, 1)


async def test_uploads_are_limited_per_day(worker_client, monkeypatch):
    monkeypatch.setattr("shiftmark.files.service.MAX_DAILY_UPLOAD_COUNT", 1)
    await upload_pdf(worker_client)

    assert (await post_file(worker_client, PDF_CONTENT)).status_code == 429
