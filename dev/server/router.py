"""Routes for the scenario panel and the end-to-end tests. Each affects only the calling user."""

from fastapi import APIRouter, Depends

from dev.server.ledger_scenarios import LedgerState, StoreEvent, apply_store_event, reset_ledger
from dev.server.scenario_model import ModelScenario, ScenarioModel
from lunula.ledger.schemas import Entitlement
from lunula.schemas import CamelCaseModel
from lunula.users.authentication import CurrentUser, authenticate_user
from lunula.web.dependencies import CurrentServices


class StoreEventRequest(CamelCaseModel):
    event: StoreEvent


def create_dev_router(model: ScenarioModel) -> APIRouter:
    router = APIRouter(
        prefix="/dev", dependencies=[Depends(authenticate_user)], include_in_schema=False
    )

    @router.get("/model-scenario")
    def get_model_scenario() -> ModelScenario:
        return model.get_scenario()

    @router.put("/model-scenario")
    def set_model_scenario(body: ModelScenario) -> ModelScenario:
        model.set_scenario(body)
        return body

    @router.put("/ledger")
    def set_ledger(body: LedgerState, services: CurrentServices, user: CurrentUser) -> Entitlement:
        reset_ledger(services, user.public_id, body)
        return services.ledger.get_entitlement(user.public_id)

    @router.post("/subscription-events")
    def create_subscription_event(
        body: StoreEventRequest, services: CurrentServices, user: CurrentUser
    ) -> Entitlement:
        apply_store_event(services, user.public_id, body.event)
        return services.ledger.get_entitlement(user.public_id)

    return router
