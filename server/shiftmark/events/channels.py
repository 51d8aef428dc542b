"""A channel names the recipients of an event."""

from uuid import UUID

from shiftmark.members.models import Member


def get_member_channel(member_id: UUID) -> str:
    return f"member:{member_id}"


def get_managers_channel(organisation_id: UUID) -> str:
    return f"managers:{organisation_id}"


def get_organisation_channel(organisation_id: UUID) -> str:
    return f"organisation:{organisation_id}"


def list_member_channels(member: Member) -> list[str]:
    channels = [get_member_channel(member.id), get_organisation_channel(member.organisation_id)]
    if member.is_manager:
        channels.append(get_managers_channel(member.organisation_id))
    return channels
