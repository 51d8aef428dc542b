from datetime import timedelta

import pytest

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


async def resend_refused_punch(phone, *, device_time, delay_s):
    """The phone's clock shows `device_time` at the tap. Only the second request is delayed."""
    body = phone.build_punch("in", device_time, checkSendTime=True)
    resend_by = (await deliver_punch(phone, body, delay_s=0)).json()["details"]["resendBy"]
    return await deliver_punch(phone, body | {"resendBy": resend_by}, delay_s=delay_s)


@pytest.mark.parametrize("device_time", ["Mon 08:50", "Mon 09:10"])
async def test_immediate_resend_from_a_wrong_clock_keeps_the_time_of_the_tap(phone, device_time):
    response = await resend_refused_punch(phone, device_time=device_time, delay_s=0)

    assert read_json(response)["punch"]["at"] == format_time(TAP_AT)


async def test_resend_delayed_by_60_s_is_accepted(phone):
    response = await resend_refused_punch(phone, device_time="Mon 08:50", delay_s=60)

    assert response.is_success


@pytest.mark.parametrize("device_time", ["Mon 08:50", "Mon 09:02"])
async def test_resend_delayed_by_61_s_is_refused(phone, device_time):
    response = await resend_refused_punch(phone, device_time=device_time, delay_s=61)

    assert get_refusal(response) == (409, "send_time_mismatch")


async def test_delayed_repeat_returns_the_stored_punch(phone):
    body = phone.build_punch("in", TAP_AT, checkSendTime=True)
    stored_punch = read_json(await deliver_punch(phone, body, delay_s=0))["punch"]

    response = await deliver_punch(phone, body, delay_s=180)

    assert read_json(response)["punch"]["id"] == stored_punch["id"]
