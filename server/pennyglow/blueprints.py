"""Every blueprint. Importing them also registers the models, jobs and socket handlers."""

from pennyglow.accounts.routes import blueprint as accounts
from pennyglow.api.health import blueprint as health
from pennyglow.approvals.routes import blueprint as approvals
from pennyglow.bank.routes import blueprint as bank
from pennyglow.business.routes import blueprint as business
from pennyglow.celebrations.routes import blueprint as celebrations
from pennyglow.chores.routes import blueprint as chores
from pennyglow.compass.routes import blueprint as compass
from pennyglow.families.routes import blueprint as families
from pennyglow.home.routes import blueprint as home
from pennyglow.media.routes import blueprint as media
from pennyglow.memories.routes import blueprint as memories
from pennyglow.payday.routes import blueprint as payday
from pennyglow.privacy.routes import blueprint as privacy
from pennyglow.private_mode.routes import blueprint as private_mode
from pennyglow.realtime.routes import blueprint as realtime
from pennyglow.streaks.routes import blueprint as streaks
from pennyglow.subscriptions.routes import blueprint as subscriptions
from pennyglow.wellbeing.routes import blueprint as wellbeing

BLUEPRINTS = [
    health,
    realtime,
    families,
    accounts,
    subscriptions,
    celebrations,
    media,
    bank,
    streaks,
    chores,
    memories,
    business,
    payday,
    approvals,
    wellbeing,
    compass,
    home,
    privacy,
    private_mode,
]
