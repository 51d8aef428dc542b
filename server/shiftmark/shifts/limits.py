from datetime import timedelta

LONG_SHIFT_DURATION = timedelta(hours=16)
AUTO_CLOSE_DURATION = timedelta(hours=24)
# Only a correction can make a shift longer than AUTO_CLOSE_DURATION.
MAX_SHIFT_DURATION = timedelta(hours=48)
