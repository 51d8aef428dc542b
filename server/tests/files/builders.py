from io import BytesIO

from PIL import Image

PDF_CONTENT = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


def build_image(image_format="JPEG", size=(40, 20), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def post_file(client, content, name="receipt.jpg"):
    return await client.post("/files", files={"file": (name, content)})


async def upload_file(client, content=None, name="receipt.jpg"):
    response = await post_file(client, content or build_image(), name)
    return response.raise_for_status().json()


async def upload_pdf(client, name="note.pdf"):
    return await upload_file(client, PDF_CONTENT, name)
