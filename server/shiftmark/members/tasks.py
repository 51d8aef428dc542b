from shiftmark.core.jobs import Job
from shiftmark.members.invitation_mails import send_next_invitation_mail

JOBS = [Job(send_next_invitation_mail, is_periodic=True)]
