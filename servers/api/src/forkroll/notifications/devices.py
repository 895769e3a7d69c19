from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert

from forkroll.accounts.authentication import AuthenticatedUser
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.notifications.gateway import PushGateway
from forkroll.notifications.models import DeviceToken
from forkroll.notifications.schemas import RegisterDeviceRequest


async def register_device(
    work: UnitOfWork, gateway: PushGateway, user: AuthenticatedUser, request: RegisterDeviceRequest
) -> None:
    """A token has one session and a session has one token; a new pair replaces either."""
    has_token = DeviceToken.token == request.token
    has_session = DeviceToken.session_id == user.session_id
    await work.session.execute(
        delete(DeviceToken).where((has_token & ~has_session) | (has_session & ~has_token))
    )
    values = {"platform": request.platform, "locale": request.locale, "updated_at": func.now()}
    await work.session.execute(
        insert(DeviceToken)
        .values(token=request.token, user_id=user.id, session_id=user.session_id, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )
    await work.commit()
    await gateway.register(request.token)
