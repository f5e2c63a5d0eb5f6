from collections.abc import Mapping
from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection

from lunula.clock import Clock
from lunula.designs.model_queue import ModelQueue
from lunula.designs.service import DesignService
from lunula.jobs import JobQueue
from lunula.ledger.change_listener import ChangeListener
from lunula.ledger.products import Store
from lunula.purchases.verifier import StoreVerifier
from lunula.services import Services
from lunula.settings import Settings
from lunula.tryon.model import TryOnModel
from lunula.web.uploads import MEGABYTE, UploadBuffer

# One device can use any address of its IPv6 subnet.
IPV6_SUBNET_PREFIX_LENGTH = 64


class ApiServices(Services):
    """The shared services, plus those that only an API process has."""

    def __init__(
        self,
        settings: Settings,
        try_on_model: TryOnModel,
        store_verifiers: Mapping[Store, StoreVerifier],
        job_queue: JobQueue,
        clock: Clock,
    ):
        super().__init__(settings, store_verifiers, clock)
        worker_count = settings.render_worker_count
        model_queue = ModelQueue(worker_count, worker_count * settings.render_queue_size_per_worker)
        self.try_on_model = try_on_model
        self.job_queue = job_queue
        self.change_listener = ChangeListener(self.engine.url)
        self.upload_buffer = UploadBuffer(settings.upload_buffer_megabytes * MEGABYTE)
        self.designs = DesignService(
            try_on_model, model_queue, self.ledger, self.reconciler, self.rate_limiter
        )


async def get_services(connection: HTTPConnection) -> ApiServices:
    services: ApiServices = connection.app.state.services
    return services


async def get_client_address(request: Request) -> str:
    """Return the key that per-address rate limits use."""
    try:
        address = ip_address(request.client.host if request.client else "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        subnet = ip_network((address, IPV6_SUBNET_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or subnet)
    return str(address)


CurrentServices = Annotated[ApiServices, Depends(get_services)]
ClientAddress = Annotated[str, Depends(get_client_address)]
