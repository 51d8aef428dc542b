from shiftmark.core.translation import mark_translatable, translate
from shiftmark.punches.reasons import Reason, ReasonCode

MESSAGES = {
    ReasonCode.NO_LOCATION: mark_translatable("No location available"),
    ReasonCode.LOW_ACCURACY: mark_translatable("Location too imprecise (±{accuracy_m} m)"),
    ReasonCode.MOCK_LOCATION: mark_translatable("Simulated location detected"),
    ReasonCode.IMPOSSIBLE_TRAVEL: mark_translatable(
        "Moved {distance_km} km in {duration_min} min — not possible by road"
    ),
    ReasonCode.OUTSIDE_ZONE: mark_translatable("{distance_m} m outside site zone"),
    ReasonCode.DEVICE_CLOCK: mark_translatable("Device clock differs from server"),
    ReasonCode.TIME_UNCONFIRMED: mark_translatable(
        "Phone restarted or its clock changed before this was sent"
    ),
    ReasonCode.LONG_SHIFT: mark_translatable("Shift longer than 16 hours"),
    ReasonCode.AUTO_CLOSED: mark_translatable("Auto-closed"),
    ReasonCode.OFFSITE_COVER: mark_translatable("Covered by off-site request"),
}
FAR_OUTSIDE_ZONE_MESSAGE = mark_translatable("{distance_km} km outside site zone")


def render_reason(reason: Reason) -> str:
    """Return the text of `reason` in the current language."""
    code, values = reason["code"], reason["values"]
    if code == ReasonCode.OUTSIDE_ZONE and "distance_km" in values:
        return translate(FAR_OUTSIDE_ZONE_MESSAGE, **values)
    return translate(MESSAGES[code], **values)
