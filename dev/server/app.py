from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.fake_store import FakeStoreVerifier
from dev.server.request_token import RequestTokenMiddleware
from dev.server.router import create_dev_router
from dev.server.scenario_model import ScenarioModel
from lunula.app import create_app
from lunula.database import create_database_engine, create_session_factory
from lunula.designs.router import NAIL_BOUNDS_HEADER, NAIL_COUNT_HEADER
from lunula.jobs import Job, JobQueue, run_job
from lunula.ledger.products import Store
from lunula.services import Services
from lunula.settings import Settings
from lunula.support.mailer import Mailer, SupportMail
from lunula.tryon.model import TryOnModel
from lunula.web.middleware import REQUEST_ID_HEADER

PREVIEW_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


class ConsoleMailer(Mailer):
    def send_mail(self, mail: SupportMail) -> None:
        print(f"Subject: {mail.subject}\n\n{mail.body}\n", flush=True)


class InlineJobQueue(JobQueue):
    def __init__(self, services: Services):
        self._services = services

    def enqueue_job(self, job: Job) -> None:
        run_job(job, self._services, ConsoleMailer())


def create_dev_app(settings: Settings, real_model: TryOnModel) -> FastAPI:
    session_factory = create_session_factory(create_database_engine(settings.database_url))
    store_verifiers = dict.fromkeys(Store, FakeStoreVerifier(session_factory))
    model = ScenarioModel(real_model)
    job_queue = InlineJobQueue(Services(settings, store_verifiers))

    app = create_app(settings, model, store_verifiers, job_queue)
    app.include_router(create_dev_router(model))
    app.add_middleware(RequestTokenMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[NAIL_COUNT_HEADER, NAIL_BOUNDS_HEADER, REQUEST_ID_HEADER, "Retry-After"],
    )
    return app
