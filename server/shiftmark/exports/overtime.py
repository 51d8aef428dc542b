def compute_overtime_min(*, earlier_min: int, net_min: int, threshold_min: int | None) -> int:
    """Return how many of `net_min` lie past the weekly `threshold_min`.

    `earlier_min` is the time worked in the same week before those minutes.
    """
    if threshold_min is None:
        return 0
    return min(net_min, max(0, earlier_min + net_min - threshold_min))
