from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_current_time
from amparo.uploads.models import Upload
from amparo.uploads.service import UNUSED_UPLOAD_LIFETIME
from amparo.uploads.storage import write_photo


def draw_document() -> bytes:
    """Return a JPEG of a sheet of paper on a table."""
    image = Image.new("RGB", (900, 1200), "#d9d2c0")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((130, 110, 770, 1090), fill="white")
    canvas.rounded_rectangle((300, 190, 600, 224), radius=17, fill="#9aa6b6")
    for top in range(310, 960, 70):
        canvas.rounded_rectangle((210, top, 690, top + 20), radius=10, fill="#dde2e9")
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


async def create_upload(session: AsyncSession, *, person_id: UUID) -> UUID:
    """Store a photo in the seed's transaction; `store_upload` commits on its own connection."""
    upload = Upload(
        person_id=person_id,
        idempotency_key=uuid4(),
        expires_at=get_current_time() + UNUSED_UPLOAD_LIFETIME,
    )
    session.add(upload)
    await session.flush()
    write_photo(upload.id, draw_document())
    return upload.id
