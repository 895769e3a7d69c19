from fastapi import APIRouter, Response, UploadFile

from forkroll.accounts.authentication import CurrentUser
from forkroll.core.injection import AppSettings, FileStorage, Limiter, Work
from forkroll.core.rate_limits import UPLOADS_PER_USER
from forkroll.membership.access import MemberAccess
from forkroll.photos import downloads, service
from forkroll.photos.schemas import PhotoAccessResponse, PhotoSize
from forkroll.schemas.messages import MessagePhoto

router = APIRouter(tags=["photos"])

MULTIPART_OVERHEAD_BYTES = 16 * 1024
DOWNLOAD_HEADERS = {
    "Cache-Control": f"private, max-age={downloads.SIGNATURE_LIFETIME_SECONDS}",
    "X-Content-Type-Options": "nosniff",
}


@router.post(
    "/groups/{groupId}/photos",
    status_code=201,
    max_body_size=service.MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def upload_photo(
    access: MemberAccess, file_storage: FileStorage, limiter: Limiter, file: UploadFile
) -> MessagePhoto:
    """Stores a JPEG of up to 5 MB. It is deleted after a day unless it is sent or added."""
    await limiter.enforce_limit(UPLOADS_PER_USER, access.user.id)
    return await service.upload_photo(access, file_storage, file)


@router.get("/photo-access")
async def get_photo_access(user: CurrentUser, settings: AppSettings) -> PhotoAccessResponse:
    return downloads.sign_photo_access(settings, user.session_id)


@router.get(
    "/photos/{photoKey}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}}
)
async def download_photo(
    work: Work,
    settings: AppSettings,
    file_storage: FileStorage,
    photo_key: service.PhotoKey,
    signature: str,
    size: PhotoSize = PhotoSize.FULL,
) -> Response:
    data = await downloads.download_photo(work, settings, file_storage, photo_key, size, signature)
    return Response(data, media_type="image/jpeg", headers=DOWNLOAD_HEADERS)
