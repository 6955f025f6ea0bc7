from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import PARENT_ROLES, get_current_family
from pennyglow.api.rate_limits import limit_authentication_rate
from pennyglow.subscriptions import service
from pennyglow.subscriptions.schemas import PurchaseRequest, SubscriptionResponse

blueprint = FeatureBlueprint("subscriptions", __name__)


@blueprint.get("/subscription")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(SubscriptionResponse)
def get_subscription() -> SubscriptionResponse:
    return service.get_subscription(get_current_family())


@blueprint.post("/subscription/purchases")
@limit_authentication_rate
@blueprint.allow_roles(*PARENT_ROLES, when_lapsed=True)
@blueprint.input(PurchaseRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def submit_store_purchase(body: PurchaseRequest) -> None:
    service.record_purchase(get_current_family(), body)
