from enum import StrEnum, auto


class JoinRequestStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    CANCELLED = auto()


class JoinRequestSource(StrEnum):
    INVITE = auto()
    SEARCH = auto()


class JoinNoticeReason(StrEnum):
    REJECTED = auto()
    GROUP_DELETED = auto()
