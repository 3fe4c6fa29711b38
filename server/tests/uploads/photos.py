from io import BytesIO

from PIL import Image

from tests.support.factories import build_idempotency_headers


def encode_image(image_format="JPEG", mode="RGB", size=(40, 20), color=0, **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


async def post_photo(client, content=None, headers=None):
    files = {"file": ("photo.jpg", encode_image() if content is None else content, "image/jpeg")}
    return await client.post(
        "/uploads", files=files, headers=headers or build_idempotency_headers()
    )


async def upload_photos(client, photo_count=1):
    return [(await post_photo(client)).json()["id"] for _ in range(photo_count)]


async def download_image(client, upload_id):
    return Image.open(BytesIO((await client.get(f"/uploads/{upload_id}")).content))
