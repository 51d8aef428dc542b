from shiftmark.core.jobs import Job

JOBS: list[Job] = []
