from datetime import timedelta

from tests.support.clock import format_time, freeze_time, parse_time
from tests.support.responses import get_refusal, read_json

TAP_AT = "Mon 09:00"


async def deliver_punch(phone, body, *, delay_s):
    with freeze_time(parse_time(TAP_AT) + timedelta(seconds=delay_s)):
        return await phone.client.post("/punches", json=body)


async def test_checked_request_delayed_by_60_s_keeps_the_time_of_the_tap(phone):
    body = phone.build_punch("in", TAP_AT, checkSendTime=True)

    response = await deliver_punch(phone, body, delay_s=60)

    assert read_json(response)["punch"]["at"] == format_time(TAP_AT)


async def test_checked_request_delayed_by_61_s_is_refused(phone):
    body = phone.build_punch("in", TAP_AT, checkSendTime=True)

    response = await deliver_punch(phone, body, delay_s=61)

    assert get_refusal(response) == (409, "send_time_mismatch")


async def test_punch_sent_again_after_a_delayed_request_keeps_the_time_of_the_tap(phone):
    body = phone.build_punch("in", TAP_AT, checkSendTime=True)
    await deliver_punch(phone, body, delay_s=180)

    punch = await phone.record_punch("in", TAP_AT, sent_at="Mon 09:03", localId=body["localId"])

    assert (punch["at"], punch["verdict"]) == (format_time(TAP_AT), "verified")


async def test_delayed_repeat_returns_the_stored_punch(phone):
    body = phone.build_punch("in", TAP_AT, checkSendTime=True)
    stored_punch = read_json(await deliver_punch(phone, body, delay_s=0))["punch"]

    response = await deliver_punch(phone, body, delay_s=180)

    assert read_json(response)["punch"]["id"] == stored_punch["id"]
