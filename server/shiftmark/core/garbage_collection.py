import gc

YOUNG_OBJECT_THRESHOLD = 10_000


def tune_garbage_collector() -> None:
    """Call after start-up. Collections become rarer, and skip the objects that exist by then."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(YOUNG_OBJECT_THRESHOLD)
