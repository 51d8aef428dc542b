import pytest


@pytest.mark.parametrize(("is_sharing", "max_statement_count"), [(False, 3), (True, 4)])
async def test_ordinary_punch_keeps_to_its_statement_budget(
    phone, session, worker, record_statements, is_sharing, max_statement_count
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

        assert len(statements) <= max_statement_count, statements
