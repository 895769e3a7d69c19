import asyncio
from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response, UploadFile

from forkroll.core.injection import Limiter
from forkroll.core.rate_limits import IMPORTS_PER_USER
from forkroll.imports import exporting, preview, saving
from forkroll.imports.limits import MAX_UPLOAD_BYTES, MEGABYTE
from forkroll.imports.schemas import (
    CopyRestaurantsRequest,
    ExportFormat,
    ImportPreviewResponse,
    ImportResponse,
    SaveImportRequest,
)
from forkroll.membership.access import MemberAccess, MemberWriteAccess
from forkroll.membership.models import Group
from forkroll.places.provider import AppPlaceProvider

router = APIRouter(prefix="/groups/{groupId}", tags=["imports"])

# A full group's rows, at 4 KB each.
MAX_ROWS_BODY_BYTES = 8 * MEGABYTE
MEDIA_TYPES = {
    ExportFormat.CSV: "text/csv",
    ExportFormat.KML: "application/vnd.google-earth.kml+xml",
}


@router.post("/imports/preview", max_body_size=MAX_UPLOAD_BYTES)
async def preview_import(
    access: MemberAccess, provider: AppPlaceProvider, limiter: Limiter, file: UploadFile
) -> ImportPreviewResponse:
    """Reads a Takeout ZIP, CSV, KML, KMZ, GeoJSON or text file, and saves nothing."""
    await limiter.enforce_limit(IMPORTS_PER_USER, access.user.id)
    # React Native percent-encodes the name.
    file_name = unquote(file.filename or "")
    return await preview.preview_import(access, provider, await file.read(), file_name)


@router.post("/imports", max_body_size=MAX_ROWS_BODY_BYTES)
async def save_import(
    access: MemberWriteAccess, limiter: Limiter, body: SaveImportRequest
) -> ImportResponse:
    """Saves the rows that the group lacks, and posts one chat card."""
    await limiter.enforce_limit(IMPORTS_PER_USER, access.user.id)
    return await saving.save_import(access, body.client_message_id, body.rows)


@router.post("/imports/copy")
async def copy_restaurants(
    access: MemberWriteAccess, body: CopyRestaurantsRequest
) -> ImportResponse:
    """Imports restaurants from another of the caller's groups, with the caller's notes."""
    return await saving.copy_restaurants(access, body)


@router.delete("/imports/{importId}", status_code=204)
async def undo_import(
    access: MemberWriteAccess, import_id: Annotated[UUID, Path(alias="importId")]
) -> None:
    await saving.undo_import(access, import_id)


@router.get(
    "/export",
    response_class=Response,
    responses={
        200: {"content": {name: {"schema": {"type": "string"}} for name in MEDIA_TYPES.values()}}
    },
)
async def export_restaurants(
    access: MemberAccess,
    export_format: Annotated[ExportFormat, Query(alias="format")] = ExportFormat.CSV,
) -> Response:
    """Returns the group's list, with only the caller's own notes."""
    rows = await exporting.list_portable_rows(access)
    if export_format is ExportFormat.CSV:
        text = await asyncio.to_thread(exporting.write_csv, rows)
    else:
        group = await access.session.get_one(Group, access.group_id)
        text = await asyncio.to_thread(exporting.write_kml, rows, group.name)
    headers = {"Content-Disposition": f'attachment; filename="forkroll.{export_format}"'}
    return Response(text, media_type=MEDIA_TYPES[export_format], headers=headers)
