"""Deleting an account on the web, for someone who no longer has the app."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Form, Request
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select

from forkroll.accounts.authentication import AuthenticatedUser
from forkroll.accounts.mail_queue import enforce_mail_limits, queue_mail_for_address
from forkroll.accounts.mail_tokens import TokenStatus, find_token, lock_token
from forkroll.accounts.models import MailKind, TokenPurpose, User
from forkroll.accounts.pages import render_result
from forkroll.accounts.schemas import Email
from forkroll.core.i18n import Language
from forkroll.core.injection import ClientAddress, Limiter, Work
from forkroll.core.pages import FormField, PageLanguage, create_page_router
from forkroll.core.templates import render_page
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.groups.members import list_members, transfer_ownership
from forkroll.groups.schemas import MemberResponse
from forkroll.membership.access import GroupAccess, load_group, require_membership
from forkroll.membership.models import Group
from forkroll.workflows.account_deletion import delete_account
from forkroll.workflows.group_deletion import delete_group
from forkroll.workflows.user_changes import lock_related_groups

router = create_page_router()

PURPOSE = TokenPurpose.DELETE_ACCOUNT
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)
DELETE_CHOICE = "delete"
# The mail link authenticates the owner, who has no session.
NO_SESSION_ID = UUID(int=0)


@dataclass(frozen=True)
class OwnedGroup:
    access: GroupAccess
    name: str
    other_members: list[MemberResponse]

    def read_choice(self, form: Mapping[str, object]) -> str | None:
        """Returns `DELETE_CHOICE`, the new owner's id, or None if `form` has neither."""
        choices = [DELETE_CHOICE, *(str(member.user_id) for member in self.other_members)]
        choice = str(form.get(str(self.access.group_id)))
        return choice if choice in choices else None


async def list_owned_groups(work: UnitOfWork, user_id: UUID) -> list[OwnedGroup]:
    owner = AuthenticatedUser(user_id, NO_SESSION_ID)
    rows = await work.session.execute(
        select(Group.id, Group.name).where(Group.owner_id == user_id).order_by(Group.created_at)
    )
    groups = []
    for group_id, name in rows.all():
        access = require_membership(await load_group(work, group_id), owner)
        members = [member for member in await list_members(access) if member.user_id != user_id]
        groups.append(OwnedGroup(access, name, members))
    return groups


async def render_deletion_form(
    work: UnitOfWork, user_id: UUID, token: str, language: Language, *, has_error: bool
) -> HTMLResponse:
    return render_page(
        "confirm_deletion.html",
        language,
        status_code=409 if has_error else 200,
        token=token,
        user=await work.session.get_one(User, user_id),
        groups=await list_owned_groups(work, user_id),
        delete_choice=DELETE_CHOICE,
        has_error=has_error,
    )


@router.get("/delete-account")
async def show_deletion_request_page(language: PageLanguage) -> HTMLResponse:
    return render_page("request_deletion.html", language, email="", has_error=False)


@router.post("/delete-account")
async def request_deletion_link(
    work: Work,
    limiter: Limiter,
    client_address: ClientAddress,
    language: PageLanguage,
    email: FormField = "",
) -> HTMLResponse:
    try:
        email = EMAIL_ADAPTER.validate_python(email)
    except ValidationError:
        return render_page(
            "request_deletion.html", language, status_code=422, email=email, has_error=True
        )
    await enforce_mail_limits(limiter, client_address, email)
    await queue_mail_for_address(work, email, MailKind.DELETE_ACCOUNT, language)
    return render_page("notice.html", language, key="delete_account_page.sent")


@router.get("/auth/delete-account")
async def show_deletion_page(work: Work, language: PageLanguage, token: str = "") -> HTMLResponse:
    mail_token = await find_token(work.session, token, PURPOSE)
    if mail_token is None:
        return render_result(PURPOSE, TokenStatus.INVALID, language)
    return await render_deletion_form(work, mail_token.user_id, token, language, has_error=False)


@router.post("/auth/delete-account")
async def delete_account_by_link(
    request: Request,
    work: Work,
    language: PageLanguage,
    user_id: Annotated[UUID, Form()],
    token: FormField = "",
) -> HTMLResponse:
    deleted_page = render_page("notice.html", language, key="delete_account_page.deleted")
    mail_token = await lock_token(work.session, token, PURPOSE)
    if mail_token is None:
        # The token is deleted with its account, so a second tap is recognized by `user_id`.
        if await work.session.get(User, user_id) is None:
            return deleted_page
        return render_result(PURPOSE, TokenStatus.INVALID, language)

    await lock_related_groups(work, mail_token.user_id)
    groups = await list_owned_groups(work, mail_token.user_id)
    form = await request.form()
    choices = [group.read_choice(form) for group in groups]
    if None in choices:
        return await render_deletion_form(work, mail_token.user_id, token, language, has_error=True)
    for group, choice in zip(groups, choices, strict=True):
        if choice == DELETE_CHOICE:
            await delete_group(group.access)
        else:
            await transfer_ownership(group.access, UUID(choice))
    await delete_account(work, mail_token.user_id)
    return deleted_page
