"""City ids, as they appear in JSON."""

from forkroll.cities.service import SUGGESTED_GEONAME_IDS
from forkroll.cities.table import compute_city_id

TOKYO_ID = str(compute_city_id(SUGGESTED_GEONAME_IDS["Tokyo"]))
SHANGHAI_ID = str(compute_city_id(SUGGESTED_GEONAME_IDS["Shanghai"]))
