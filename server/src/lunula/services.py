"""Wires the services that the API, the worker and the command line share."""

from collections.abc import Mapping

from lunula.clock import Clock, get_current_time
from lunula.database import create_database_engine, create_session_factory
from lunula.ledger.products import Store
from lunula.ledger.service import Ledger
from lunula.purchases.reconciler import Reconciler
from lunula.purchases.service import PurchaseService
from lunula.purchases.verifier import StoreVerifier
from lunula.rate_limits.service import RateLimiter
from lunula.settings import Settings
from lunula.support.service import SupportService
from lunula.users.service import UserService


class Services:
    def __init__(
        self,
        settings: Settings,
        store_verifiers: Mapping[Store, StoreVerifier],
        clock: Clock = get_current_time,
    ):
        self.engine = create_database_engine(settings.database_url)
        self.session_factory = create_session_factory(self.engine)
        self.users = UserService(self.session_factory)
        self.ledger = Ledger(self.session_factory, clock)
        self.purchases = PurchaseService(self.session_factory, store_verifiers, clock)
        self.reconciler = Reconciler(self.session_factory, self.purchases, clock)
        self.support = SupportService(self.session_factory, self.ledger, clock)
        self.rate_limiter = RateLimiter(settings, self.session_factory, clock)
