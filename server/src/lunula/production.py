"""Builds the real model, store verifiers and queue from the production settings."""

from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

import aiofiles
import jwt
from cryptography import x509
from fastapi import FastAPI

from lunula.app import create_app
from lunula.clock import get_current_time
from lunula.ledger.products import Store
from lunula.purchases.stores.app_store import AppStoreVerifier
from lunula.purchases.stores.app_store_api import AppStoreCredentials
from lunula.purchases.stores.google_play import GooglePlayVerifier
from lunula.purchases.stores.google_play_api import GooglePlayApi, ServiceAccount
from lunula.purchases.stores.transport import create_store_client
from lunula.purchases.verifier import StoreVerifier
from lunula.settings import ProductionSettings, SettingsError
from lunula.tryon.process_model import ProcessPoolModel
from lunula.worker import CeleryJobQueue, create_celery_app

ContentT = TypeVar("ContentT")


async def create_production_app(settings: ProductionSettings) -> FastAPI:
    store_verifiers = await load_store_verifiers(settings)
    try_on_model = await ProcessPoolModel.load(settings.render_worker_count)
    job_queue = CeleryJobQueue(create_celery_app(settings.redis_url))
    return create_app(settings, try_on_model, store_verifiers, job_queue)


async def load_store_verifiers(settings: ProductionSettings) -> dict[Store, StoreVerifier]:
    """Each store has its own connection pool, so that one's outage does not delay the other."""
    app_store_credentials = AppStoreCredentials(
        bundle_id=settings.application_id,
        app_id=settings.app_store_app_id,
        issuer_id=settings.app_store_issuer_id,
        key_id=settings.app_store_key_id,
        signing_key=await _load_file(settings, "app_store_private_key_path", _parse_ec_key),
        root_certificate=await _load_file(
            settings, "app_store_root_certificate_path", _validate_certificate
        ),
    )
    service_account = await _load_file(
        settings, "google_play_service_account_path", ServiceAccount.parse_key_file
    )
    google_play_api = GooglePlayApi(
        settings.application_id, service_account, create_store_client(), get_current_time
    )
    return {
        Store.APP_STORE: AppStoreVerifier(
            app_store_credentials, create_store_client(), get_current_time
        ),
        Store.GOOGLE_PLAY: GooglePlayVerifier(google_play_api),
    }


async def _load_file(
    settings: ProductionSettings, setting_name: str, parse: Callable[[bytes], ContentT]
) -> ContentT:
    """Fail at startup for a file that would otherwise fail the first purchase."""
    path: Path = getattr(settings, setting_name)
    try:
        async with aiofiles.open(path, "rb") as file:
            return parse(await file.read())
    except (OSError, ValueError, jwt.InvalidKeyError) as error:
        message = f"{setting_name.upper()} ({path} is unreadable or has the wrong format)"
        raise SettingsError(f"missing or invalid settings: {message}") from error


def _parse_ec_key(content: bytes) -> jwt.Key:
    return jwt.Key.load(content, "ES256")


def _validate_certificate(content: bytes) -> bytes:
    x509.load_der_x509_certificate(content)
    return content
