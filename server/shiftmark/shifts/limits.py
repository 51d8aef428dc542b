from datetime import timedelta

LONG_SHIFT_DURATION = timedelta(hours=16)
AUTO_CLOSE_DURATION = timedelta(hours=24)
