import os
from uuid import uuid4

import pytest
from celery.beat import Scheduler
from celery.contrib.testing.worker import start_worker

from lunula.jobs import Job
from lunula.support.mailer import SmtpMailer
from lunula.worker import TASK_NAME, CeleryJobQueue, create_celery_app, register_job_task
from tests.helpers.api_user import get_error
from tests.helpers.concurrency import TIMEOUT_SECONDS, run_in_parallel, wait_until


@pytest.fixture
def mailer(production_settings):
    return SmtpMailer(production_settings)


def test_mail_has_public_id_plan_and_message(user, google_play, services, mailer, inbox, job_queue):
    user.redeem_receipt(google_play.buy_plan("lunula.monthly"))

    assert user.post_support_request("ada@example.com", "Où est mon pack? 💅").status_code == 202
    services.support.send_pending_requests(mailer)

    message = inbox.get_only_message()
    assert job_queue.jobs == [Job.SEND_SUPPORT_MAIL]
    assert message["Reply-To"] == "ada@example.com"
    for expected_text in (str(user.public_id), "Plan: monthly", "Où est mon pack? 💅"):
        assert expected_text in message.get_content()
    assert user.token not in str(message) + message.get_content()


def test_message_cannot_add_header_or_recipient(user, services, mailer, inbox):
    text = "Hi\r\nBcc: other@example.com\r\n\r\n.\r\nRCPT TO:<other@example.com>\r\n<b>end</b>"

    user.post_support_request(message=text)
    services.support.send_pending_requests(mailer)

    message = inbox.get_only_message()
    assert inbox.envelopes[0].rcpt_tos == ["operator@example.com"]
    assert (message["Bcc"], message.get_content_type()) == (None, "text/plain")
    assert message.get_content().splitlines()[-6:] == text.splitlines()


@pytest.mark.parametrize("email", ["zoë@example.com", "=?utf-8?q?a=0ABcc=3Ab?=@example.com"])
def test_address_that_needs_encoding_appears_only_in_body(user, services, mailer, inbox, email):
    user.post_support_request(email).raise_for_status()
    services.support.send_pending_requests(mailer)

    message = inbox.get_only_message()
    assert (message["Reply-To"], message["Bcc"]) == (None, None)
    assert email in message.get_content()


@pytest.mark.parametrize(
    "fields",
    [
        {"email": "ada@example.com\r\nBcc: other@example.com"},
        {"email": "ada@example.com, other@example.com"},
        {"message": "  "},
        {"message": "a\0b"},
        {"message": "x" * 4001},
    ],
)
def test_invalid_request_returns_422(user, fields):
    assert get_error(user.post_support_request(**fields)) == (422, "invalid_request")


def test_request_is_sent_once_after_mail_server_returns(
    user, services, production_settings, mailer, inbox, closed_port, clock
):
    user.post_support_request()
    unreachable_settings = production_settings.model_copy(update={"smtp_port": closed_port})
    services.support.send_pending_requests(SmtpMailer(unreachable_settings))

    for _ in range(2):
        clock.advance_time(minutes=5)
        run_in_parallel([lambda: services.support.send_pending_requests(mailer)] * 3)

    assert len(inbox.envelopes) == 1


def test_request_is_accepted_and_kept_while_redis_is_down(
    user, services, production_settings, mailer, inbox
):
    services.job_queue = CeleryJobQueue(create_celery_app(production_settings.redis_url))

    assert user.post_support_request().status_code == 202
    services.job_queue.enqueue_job(Job.SEND_SUPPORT_MAIL)
    services.support.send_pending_requests(mailer)

    assert len(inbox.envelopes) == 1


def test_every_job_is_scheduled(production_settings):
    scheduler = Scheduler(create_celery_app(production_settings.redis_url))

    entries = [entry for entry in scheduler.schedule.values() if entry.task == TASK_NAME]

    assert {entry.args[0] for entry in entries} == set(Job)


@pytest.mark.skipif(not os.environ.get("REDIS_URL"), reason="REDIS_URL is not set")
def test_worker_runs_jobs_from_redis(user, google_play, services, mailer, inbox):
    queue_name = f"lunula-test-{uuid4().hex}"
    worker_app = create_celery_app(os.environ["REDIS_URL"], queue_name)
    register_job_task(worker_app, services, mailer)
    services.job_queue = CeleryJobQueue(create_celery_app(os.environ["REDIS_URL"], queue_name))
    receipt = google_play.buy_pack()
    user.redeem_receipt(receipt)
    google_play.void_order(receipt)

    with start_worker(worker_app, perform_ping_check=False, shutdown_timeout=TIMEOUT_SECONDS):
        user.post_support_request()
        services.job_queue.enqueue_job(Job.POLL_VOIDED_PURCHASES)
        wait_until(lambda: inbox.envelopes and user.get_balance() == 0)

    assert str(user.public_id) in inbox.get_only_message()["Subject"]
