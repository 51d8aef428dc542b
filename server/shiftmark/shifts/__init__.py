"""Shifts, timesheets and the clock state."""
