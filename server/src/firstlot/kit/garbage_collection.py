import gc

ALLOCATION_THRESHOLD = 50_000


def configure_garbage_collector() -> None:
    """Call once the app exists. With the defaults, collection is half the cost of a sync page."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
