"""Joins the model to the ledger: one delivered image costs one credit, a failure costs none."""

from contextlib import suppress
from hashlib import sha256
from uuid import UUID

from fastapi.concurrency import run_in_threadpool

from lunula.designs.model_queue import ModelQueue
from lunula.designs.schemas import DesignForm, NailDetection, NailDetectionForm
from lunula.errors import ApiError, ErrorCode
from lunula.ledger.schemas import Reservation
from lunula.ledger.service import Attempt, Ledger
from lunula.purchases.reconciler import Reconciler
from lunula.purchases.verifier import StoreUnavailableError
from lunula.rate_limits.service import LimitedAction, RateLimiter
from lunula.tryon.model import GeneratedDesign, TryOnModel
from lunula.web.uploads import Upload

# These failures say nothing about the caller, so they do not count against its limit.
UNCOUNTED_ERROR_CODES = (ErrorCode.RATE_LIMITED, ErrorCode.SERVER_BUSY)


class DesignService:
    def __init__(
        self,
        model: TryOnModel,
        model_queue: ModelQueue,
        ledger: Ledger,
        reconciler: Reconciler,
        rate_limiter: RateLimiter,
    ):
        self._model = model
        self._model_queue = model_queue
        self._ledger = ledger
        self._reconciler = reconciler
        self._rate_limiter = rate_limiter

    def reserve_design(self, user_id: UUID, design_id: UUID) -> Reservation:
        """Reserve a credit. Before a refusal, ask the store about any expired subscription."""
        self._reconciler.refresh_due_renewals(user_id)
        try:
            return self._ledger.reserve_credit(user_id, design_id)
        except ApiError as error:
            if error.code is not ErrorCode.INSUFFICIENT_CREDITS:
                raise
        if not self._reconciler.refresh_expired_subscriptions(user_id):
            raise StoreUnavailableError("balance is 0 and a due renewal could not be checked")
        return self._ledger.reserve_credit(user_id, design_id)

    async def detect_nails(self, user_id: UUID, address: str, upload: Upload) -> NailDetection:
        await run_in_threadpool(
            self._rate_limiter.consume_limit, LimitedAction.NAIL_CHECK, address, user_id
        )
        form = await upload.read_form(NailDetectionForm)
        result = await self._model_queue.run_call(
            lambda: self._model.detect_nails(form.image, form.kind)
        )
        return NailDetection.from_result(result)

    async def generate_design(self, user_id: UUID, upload: Upload) -> GeneratedDesign:
        is_unpaid = True
        try:
            form = await self._read_design_form(user_id, upload)
            attempt = await run_in_threadpool(self._ledger.get_attempt, user_id, form.design_id)
            design, is_charged = await self._run_attempt(attempt, form, upload)
            is_unpaid = not is_charged
            return design
        except ApiError as error:
            is_unpaid = error.code not in UNCOUNTED_ERROR_CODES
            raise
        finally:
            if is_unpaid:
                await run_in_threadpool(
                    self._rate_limiter.record_user_action, LimitedAction.UNPAID_GENERATION, user_id
                )

    async def _read_design_form(self, user_id: UUID, upload: Upload) -> DesignForm:
        try:
            await run_in_threadpool(
                self._rate_limiter.verify_user_limit, LimitedAction.UNPAID_GENERATION, user_id
            )
            return await upload.read_form(DesignForm)
        except ApiError:
            design_id = await upload.find_leading_field("designId")
            # Without a valid designId there is nothing to refund: the reservation expires.
            with suppress(ValueError, ApiError):
                await run_in_threadpool(self._ledger.refund_credit, user_id, UUID(design_id or ""))
            raise

    async def _run_attempt(
        self, attempt: Attempt, form: DesignForm, upload: Upload
    ) -> tuple[GeneratedDesign, bool]:
        """Return the design, and whether this request spent a credit on it."""
        try:
            request_digest = await run_in_threadpool(_digest_request, form)
            attempt.verify_digest(request_digest)
            # This also resumes reading from the socket, without which a disconnect goes unseen.
            await upload.verify_client_connected()
            design = await self._model_queue.run_call(
                lambda: self._model.generate_design(form.image, form.options)
            )
            await upload.verify_client_connected()
            is_charged = await run_in_threadpool(
                self._ledger.commit_credit, attempt, request_digest
            )
        except Exception:
            await run_in_threadpool(self._ledger.refund_attempt, attempt)
            raise
        return design, is_charged


def _digest_request(form: DesignForm) -> bytes:
    """Digests are stored, so a change to this format makes earlier designs cost a credit again."""
    digest = sha256(
        f"{form.kind} {form.shape} {form.length} {form.style} {form.color_hex}".encode()
    )
    digest.update(form.image)
    return digest.digest()
