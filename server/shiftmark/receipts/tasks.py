from shiftmark.core.jobs import Job
from shiftmark.receipts.service import read_receipt

JOBS = [Job(read_receipt)]
