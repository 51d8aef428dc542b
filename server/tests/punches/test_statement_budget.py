import pytest

MAX_STATEMENT_COUNT = 6


@pytest.mark.parametrize("is_sharing", [False, True])
async def test_ordinary_punch_takes_at_most_six_statements(
    phone, session, worker, record_statements, is_sharing
):
    worker.share_live_location = is_sharing
    await session.commit()
    await phone.record_shift("Mon 09:00", "Mon 17:00")

    for kind, at in [
        ("in", "Tue 09:00"),
        ("break_start", "Tue 12:00"),
        ("break_end", "Tue 12:30"),
        ("out", "Tue 17:00"),
    ]:
        with record_statements() as statements:
            await phone.record_punch(kind, at)

        assert len(statements) <= MAX_STATEMENT_COUNT, statements
