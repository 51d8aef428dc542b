"""Normalisation and matching of a site's Wi-Fi names and public network addresses."""

from collections.abc import Collection
from ipaddress import IPv4Address, IPv6Network, ip_address

IPV6_PREFIX_LENGTH = 64


def normalise_wifi_name(wifi_name: str) -> str:
    """Drop double quotes, which Android puts around an SSID, and surrounding white space."""
    return wifi_name.replace('"', "").strip()


def match_wifi_name(wifi_name: str | None, site_wifi_names: Collection[str]) -> str | None:
    """Return the normalised `wifi_name` if it is in `site_wifi_names`, case included."""
    if wifi_name is None:
        return None
    normalised_name = normalise_wifi_name(wifi_name)
    return normalised_name if normalised_name in site_wifi_names else None


def normalise_network_ip(ip: str) -> str | None:
    """Return `ip` as a site lists it: an IPv4 address, or the /64 network of an IPv6 address.

    Return None if `ip` is not a globally routable unicast address.
    """
    host = ip.strip()
    if ":" in host:
        host = host.removesuffix(f"/{IPV6_PREFIX_LENGTH}")
    try:
        address = ip_address(host)
    except ValueError:
        return None
    if not isinstance(address, IPv4Address):
        # A dual-stack socket reports an IPv4 client as ::ffff:a.b.c.d.
        address = address.ipv4_mapped or address
    if not address.is_global or address.is_multicast:
        return None
    if isinstance(address, IPv4Address):
        return str(address)
    return str(IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


def is_listed_network_ip(client_ip: str | None, site_network_ips: Collection[str]) -> bool:
    return client_ip is not None and normalise_network_ip(client_ip) in site_network_ips
