"""The image that `templates/link_preview.html` names."""

from importlib.resources import files

from fastapi import APIRouter, Response

IMAGE = files("forkroll").joinpath("static/link_preview.png").read_bytes()

router = APIRouter(include_in_schema=False)


@router.get("/link-preview.png")
async def get_link_preview_image() -> Response:
    return Response(IMAGE, media_type="image/png", headers={"Cache-Control": "max-age=604800"})
