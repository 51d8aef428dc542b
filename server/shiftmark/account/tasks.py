from shiftmark.account.purge import purge_next_account
from shiftmark.core.jobs import Job

JOBS = [Job(purge_next_account, is_periodic=True)]
