from fastapi import APIRouter

from forkroll.accounts.authentication import CurrentUser
from forkroll.core.injection import Work
from forkroll.notifications import devices, inbox, mail_pages
from forkroll.notifications.gateway import AppPushGateway
from forkroll.notifications.schemas import AcknowledgeNotificationsRequest, RegisterDeviceRequest
from forkroll.schemas.notifications import NotificationResponse

router = APIRouter(tags=["notifications"])
router.include_router(mail_pages.router)


@router.put("/device", status_code=204)
async def register_device(
    work: Work, user: CurrentUser, push_gateway: AppPushGateway, body: RegisterDeviceRequest
) -> None:
    await devices.register_device(work, push_gateway, user, body)


@router.get("/notifications")
async def list_notifications(work: Work, user: CurrentUser) -> list[NotificationResponse]:
    """Returns the notifications that this session's device has not acknowledged."""
    return await inbox.list_notifications(work.session, user.session_id)


@router.post("/notifications/acknowledgements", status_code=204)
async def acknowledge_notifications(
    work: Work, user: CurrentUser, body: AcknowledgeNotificationsRequest
) -> None:
    await inbox.acknowledge_notifications(work, user.session_id, body.notification_ids)
