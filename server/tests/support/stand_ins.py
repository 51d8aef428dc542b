"""Services that record their calls in lists."""

from collections import namedtuple

Push = namedtuple("Push", "member_id title body data")
PublishedEvent = namedtuple("PublishedEvent", "channel event")
EnqueuedJob = namedtuple("EnqueuedJob", "name arguments queue")


class FakeMailSender:
    def __init__(self):
        self.mails = []

    async def send(self, mail):
        self.mails.append(mail)


class FakePushSender:
    def __init__(self):
        self.pushes = []

    async def send(self, member_id, title, body, data):
        self.pushes.append(Push(member_id, title, body, data))


class FakeEventPublisher:
    def __init__(self):
        self.events = []

    async def publish(self, channel, event):
        self.events.append(PublishedEvent(channel, event))


class FakeJobQueue:
    def __init__(self):
        self.jobs = []

    async def enqueue(self, name, arguments, queue):
        self.jobs.append(EnqueuedJob(name, tuple(arguments), queue))
