"""The Celery application, its schedule and the API's queue to it."""

import structlog
from celery import Celery
from celery.schedules import crontab
from kombu.exceptions import OperationalError

from lunula.jobs import Job, JobQueue, run_job
from lunula.services import Services
from lunula.support.mailer import Mailer

TASK_NAME = "lunula.run_job"
DEFAULT_QUEUE_NAME = "lunula"
BROKER_TIMEOUT_SECONDS = 2
# A stopped worker must not return to a backlog of runs that all do the same work.
TASK_EXPIRY_SECONDS = 3600

SCHEDULE_BY_JOB = {
    Job.RECONCILE_SUBSCRIPTIONS: crontab(minute="*/15"),
    Job.RETRY_ACKNOWLEDGEMENTS: crontab(minute="*/10"),
    Job.POLL_VOIDED_PURCHASES: crontab(minute="7"),
    Job.SEND_SUPPORT_MAIL: crontab(minute="*/5"),
    Job.DELETE_EXPIRED_COUNTERS: crontab(minute="37"),
}

logger = structlog.get_logger()


def create_celery_app(redis_url: str, queue_name: str = DEFAULT_QUEUE_NAME) -> Celery:
    celery_app = Celery("lunula", broker=redis_url, set_as_current=False)
    celery_app.conf.update(
        # The default scheduler writes a state file, which crontab schedules do not need.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            job.value: {
                "task": TASK_NAME,
                "args": [job.value],
                "schedule": schedule,
                "options": {"expires": TASK_EXPIRY_SECONDS},
            }
            for job, schedule in SCHEDULE_BY_JOB.items()
        },
        broker_connection_max_retries=None,
        broker_transport_options={
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_default_queue=queue_name,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    return celery_app


def register_job_task(celery_app: Celery, services: Services, mailer: Mailer) -> None:
    @celery_app.task(name=TASK_NAME, shared=False)
    def run_job_task(job_name: str) -> None:
        with structlog.contextvars.bound_contextvars(job=job_name):
            run_job(Job(job_name), services, mailer)


class CeleryJobQueue(JobQueue):
    def __init__(self, celery_app: Celery):
        self._celery_app = celery_app

    def enqueue_job(self, job: Job) -> None:
        try:
            with self._celery_app.connection_for_write() as connection:
                connection.ensure_connection(max_retries=0)
                self._celery_app.send_task(
                    TASK_NAME, [job.value], connection=connection, retry=False
                )
        except OperationalError:
            logger.warning("job_queue_unavailable", job=job)
