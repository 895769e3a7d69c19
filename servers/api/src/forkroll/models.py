"""Imports every model, so that `Base.metadata` describes the whole database."""

import forkroll.accounts.models
import forkroll.changes.models
import forkroll.chat.models
import forkroll.chat.search.models
import forkroll.cities.models
import forkroll.core.retries
import forkroll.filters.models
import forkroll.guests.models
import forkroll.imports.models
import forkroll.membership.models
import forkroll.notification_queue.models
import forkroll.notifications.models
import forkroll.photos.models
import forkroll.places.models
import forkroll.plans.models
import forkroll.polls.models
import forkroll.reports.models
import forkroll.restaurants.models
import forkroll.restaurants.reviews.models
import forkroll.restaurants.visits.models
import forkroll.routines.models  # noqa: F401
from forkroll.core.database import Base

METADATA = Base.metadata
