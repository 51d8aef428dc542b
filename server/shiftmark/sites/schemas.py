from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from shiftmark.core.field_messages import FieldError
from shiftmark.core.pagination import Page
from shiftmark.core.schemas import (
    Latitude,
    Longitude,
    OrganisationId,
    PlainText,
    Schema,
    ShortText,
    UpdateSchema,
)
from shiftmark.core.translation import translate
from shiftmark.sites.models import MAX_RADIUS_M, MIN_RADIUS_M
from shiftmark.sites.networks import normalise_network_ip, normalise_wifi_name

MAX_WIFI_NAME_LENGTH = 32
MAX_NETWORK_COUNT = 20
MAX_MEMBER_COUNT = 10_000


def _validate_wifi_name(value: str) -> str:
    wifi_name = normalise_wifi_name(value)
    if not 1 <= len(wifi_name) <= MAX_WIFI_NAME_LENGTH:
        raise FieldError(
            translate("A Wi-Fi name has 1 to {limit} characters.", limit=MAX_WIFI_NAME_LENGTH)
        )
    return wifi_name


def _validate_network_ip(value: str) -> str:
    network_ip = normalise_network_ip(value)
    if network_ip is None:
        raise FieldError(translate("Only a public internet address can be listed."))
    return network_ip


def _remove_duplicates(values: list[str]) -> list[str]:
    return list(dict.fromkeys(values))


SiteAddress = Annotated[PlainText, Field(min_length=1, max_length=300)]
RadiusM = Annotated[int, Field(ge=MIN_RADIUS_M, le=MAX_RADIUS_M)]
WifiNames = Annotated[
    list[Annotated[ShortText, AfterValidator(_validate_wifi_name)]],
    Field(max_length=MAX_NETWORK_COUNT),
    AfterValidator(_remove_duplicates),
]
NetworkIps = Annotated[
    list[Annotated[ShortText, AfterValidator(_validate_network_ip)]],
    Field(max_length=MAX_NETWORK_COUNT),
    AfterValidator(_remove_duplicates),
]
MemberIds = Annotated[list[UUID], Field(max_length=MAX_MEMBER_COUNT)]


class SiteCreate(Schema):
    name: ShortText
    address: SiteAddress
    lat: Latitude
    lon: Longitude
    radius_m: RadiusM
    wifi_names: WifiNames = Field(default_factory=list)
    network_ips: NetworkIps = Field(default_factory=list)
    member_ids: MemberIds = Field(default_factory=list)
    archived: bool = False


class SiteUpdate(UpdateSchema):
    """An omitted or null field keeps its value. A list replaces the stored list."""

    name: ShortText | None = None
    address: SiteAddress | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None
    radius_m: RadiusM | None = None
    wifi_names: WifiNames | None = None
    network_ips: NetworkIps | None = None
    member_ids: MemberIds | None = None
    archived: bool | None = None


class SiteFields(Schema):
    id: UUID
    organisation_id: OrganisationId
    name: str
    address: str
    lat: float
    lon: float
    radius_m: int
    wifi_names: list[str]
    network_ips: list[str]
    archived: bool


class SiteRead(SiteFields):
    member_ids: list[UUID]


class SiteListItem(SiteFields):
    member_count: int


class SitePage(Page[SiteListItem]):
    """The counts cover the whole organisation, whatever the filters."""

    active_count: int
    archived_count: int


class NetworkIpRead(Schema):
    network_ip: str | None
