from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from lunula.ledger.models import Subscription
from lunula.ledger.products import ProductId
from lunula.ledger.quota_windows import get_quota_reset_time, get_quota_window


def parse_date(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def create_subscription(anchor, expires_at="2035-01-01", product_id=ProductId.MONTHLY, **fields):
    return Subscription(
        product_id=product_id,
        anchor=parse_date(anchor),
        expires_at=parse_date(expires_at),
        **fields,
    )


@pytest.mark.parametrize(
    ("anchor", "now", "expected_start", "expected_end"),
    [
        ("2027-01-31", "2027-02-27", "2027-01-31", "2027-02-28"),
        ("2027-01-31", "2027-02-28", "2027-02-28", "2027-03-31"),
        ("2027-01-31", "2027-04-29", "2027-03-31", "2027-04-30"),
        ("2027-01-30", "2027-03-29", "2027-02-28", "2027-03-30"),
        ("2027-01-29", "2027-03-01", "2027-02-28", "2027-03-29"),
        ("2028-01-29", "2028-02-28", "2028-01-29", "2028-02-29"),
        ("2028-01-30", "2028-02-29", "2028-02-29", "2028-03-30"),
        ("2028-01-31", "2028-03-30", "2028-02-29", "2028-03-31"),
        ("2028-02-29", "2029-02-28", "2029-02-28", "2029-03-29"),
        ("2027-12-31", "2032-03-01", "2032-02-29", "2032-03-31"),
    ],
)
@pytest.mark.parametrize("product_id", [ProductId.MONTHLY, ProductId.YEARLY])
def test_monthly_window_is_computed_from_anchor(
    product_id, anchor, now, expected_start, expected_end
):
    window = get_quota_window(create_subscription(anchor, product_id=product_id), parse_date(now))

    assert (window.start, window.end) == (parse_date(expected_start), parse_date(expected_end))


def test_weekly_window_changes_at_anchor_time_of_day():
    subscription = create_subscription("2027-03-01T09:30", product_id=ProductId.WEEKLY)
    boundary = parse_date("2027-03-15T09:30")

    assert get_quota_window(subscription, boundary - timedelta(seconds=1)).end == boundary
    assert get_quota_window(subscription, boundary).start == boundary


def test_window_is_computed_in_utc():
    subscription = create_subscription("2027-01-31T23:00")
    subscription.anchor = subscription.anchor.astimezone(ZoneInfo("Asia/Tokyo"))

    window = get_quota_window(subscription, parse_date("2027-04-15"))

    assert window.end == parse_date("2027-04-30T23:00")


def test_unpaid_days_extend_last_paid_window():
    subscription = create_subscription("2027-03-01", expires_at="2027-04-12")

    window = get_quota_window(subscription, parse_date("2027-04-05"))

    assert (window.start, window.end) == (parse_date("2027-03-01"), parse_date("2027-04-12"))


def test_window_opens_when_store_bills_on_earlier_day_of_month():
    subscription = create_subscription("2027-01-31", expires_at="2027-05-28")

    window = get_quota_window(subscription, parse_date("2027-05-01"))

    assert window.start == parse_date("2027-04-30")


@pytest.mark.parametrize(
    ("expires_at", "will_renew", "expected_reset_time"),
    [
        ("2028-01-31", False, parse_date("2027-03-31")),
        ("2027-03-31", False, None),
        ("2027-03-31", True, parse_date("2027-03-31")),
        ("2027-03-28", True, parse_date("2027-03-31")),
    ],
)
def test_quota_reset_time_is_start_of_next_window(expires_at, will_renew, expected_reset_time):
    subscription = create_subscription("2027-01-31", expires_at, will_renew=will_renew)
    window = get_quota_window(subscription, parse_date("2027-03-10"))

    assert get_quota_reset_time(subscription, window) == expected_reset_time
