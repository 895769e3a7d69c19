import account from './account.json';
import addRestaurant from './addRestaurant.json';
import chat from './chat.json';
import cities from './cities.json';
import common from './common.json';
import countries from './countries.json';
import errors from './errors.json';
import facts from './facts.json';
import filters from './filters.json';
import groups from './groups.json';
import guests from './guests.json';
import history from './history.json';
import imports from './imports.json';
import members from './members.json';
import photos from './photos.json';
import pick from './pick.json';
import plan from './plan.json';
import poll from './poll.json';
import restaurantDetail from './restaurantDetail.json';
import restaurants from './restaurants.json';
import routines from './routines.json';
import safety from './safety.json';
import saved from './saved.json';
import settings from './settings.json';
import tags from './tags.json';

export const ja = {
  account,
  addRestaurant,
  chat,
  cities,
  common,
  countries,
  errors,
  facts,
  filters,
  groups,
  guests,
  history,
  imports,
  members,
  photos,
  pick,
  plan,
  poll,
  restaurantDetail,
  restaurants,
  routines,
  safety,
  saved,
  settings,
  tags,
};
