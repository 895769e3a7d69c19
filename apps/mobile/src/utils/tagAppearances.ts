import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faBagShopping } from '@fortawesome/free-solid-svg-icons/faBagShopping';
import { faBeerMugEmpty } from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import { faBowlFood } from '@fortawesome/free-solid-svg-icons/faBowlFood';
import { faBowlRice } from '@fortawesome/free-solid-svg-icons/faBowlRice';
import { faBreadSlice } from '@fortawesome/free-solid-svg-icons/faBreadSlice';
import { faBurger } from '@fortawesome/free-solid-svg-icons/faBurger';
import { faCakeCandles } from '@fortawesome/free-solid-svg-icons/faCakeCandles';
import { faCarrot } from '@fortawesome/free-solid-svg-icons/faCarrot';
import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faCookieBite } from '@fortawesome/free-solid-svg-icons/faCookieBite';
import { faCow } from '@fortawesome/free-solid-svg-icons/faCow';
import { faDrumstickBite } from '@fortawesome/free-solid-svg-icons/faDrumstickBite';
import { faEgg } from '@fortawesome/free-solid-svg-icons/faEgg';
import { faFireBurner } from '@fortawesome/free-solid-svg-icons/faFireBurner';
import { faFish } from '@fortawesome/free-solid-svg-icons/faFish';
import { faGlassWater } from '@fortawesome/free-solid-svg-icons/faGlassWater';
import { faHotdog } from '@fortawesome/free-solid-svg-icons/faHotdog';
import { faIceCream } from '@fortawesome/free-solid-svg-icons/faIceCream';
import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { faLemon } from '@fortawesome/free-solid-svg-icons/faLemon';
import { faMartiniGlassCitrus } from '@fortawesome/free-solid-svg-icons/faMartiniGlassCitrus';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faMugSaucer } from '@fortawesome/free-solid-svg-icons/faMugSaucer';
import { faPepperHot } from '@fortawesome/free-solid-svg-icons/faPepperHot';
import { faPizzaSlice } from '@fortawesome/free-solid-svg-icons/faPizzaSlice';
import { faPlateWheat } from '@fortawesome/free-solid-svg-icons/faPlateWheat';
import { faShrimp } from '@fortawesome/free-solid-svg-icons/faShrimp';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faWineGlass } from '@fortawesome/free-solid-svg-icons/faWineGlass';

import type { en } from '../i18n/locales/en';
import type { Hue } from '../theme/colors';

export type TagKey = keyof typeof en.tags;

export interface TileAppearance {
  icon: IconDefinition;
  hue: Hue;
}

export const TAG_APPEARANCES: Record<TagKey, TileAppearance> = {
  ramen: { icon: faBowlFood, hue: 'orange' },
  sushi: { icon: faFish, hue: 'teal' },
  japanese: { icon: faBowlRice, hue: 'red' },
  izakaya: { icon: faBeerMugEmpty, hue: 'orange' },
  yakitori: { icon: faDrumstickBite, hue: 'brown' },
  yakiniku: { icon: faFireBurner, hue: 'red' },
  udon: { icon: faBowlFood, hue: 'brown' },
  soba: { icon: faBowlFood, hue: 'green' },
  tempura: { icon: faShrimp, hue: 'orange' },
  tonkatsu: { icon: faBowlRice, hue: 'brown' },
  beef_bowl: { icon: faBowlRice, hue: 'orange' },
  okonomiyaki: { icon: faFireBurner, hue: 'brown' },
  unagi: { icon: faFish, hue: 'brown' },
  takoyaki: { icon: faFireBurner, hue: 'orange' },
  teppanyaki: { icon: faFireBurner, hue: 'purple' },
  curry: { icon: faBowlRice, hue: 'orange' },
  noodle: { icon: faBowlFood, hue: 'orange' },
  chinese: { icon: faBowlRice, hue: 'purple' },
  sichuan: { icon: faPepperHot, hue: 'pink' },
  cantonese: { icon: faShrimp, hue: 'teal' },
  hunan: { icon: faPepperHot, hue: 'red' },
  shanghai: { icon: faBowlRice, hue: 'purple' },
  taiwanese: { icon: faBowlRice, hue: 'teal' },
  xinjiang: { icon: faFireBurner, hue: 'green' },
  hong_kong: { icon: faMugHot, hue: 'red' },
  hot_pot: { icon: faPepperHot, hue: 'red' },
  malatang: { icon: faPepperHot, hue: 'orange' },
  dim_sum: { icon: faMugHot, hue: 'green' },
  dumplings: { icon: faBowlFood, hue: 'teal' },
  korean: { icon: faFireBurner, hue: 'pink' },
  thai: { icon: faPepperHot, hue: 'green' },
  vietnamese: { icon: faBowlFood, hue: 'green' },
  indian: { icon: faPepperHot, hue: 'orange' },
  nepalese: { icon: faBowlRice, hue: 'blue' },
  malaysian: { icon: faBowlRice, hue: 'green' },
  singaporean: { icon: faBowlRice, hue: 'pink' },
  indonesian: { icon: faBowlRice, hue: 'red' },
  asian: { icon: faBowlRice, hue: 'pink' },
  pizza: { icon: faPizzaSlice, hue: 'red' },
  italian: { icon: faPizzaSlice, hue: 'green' },
  pasta: { icon: faPlateWheat, hue: 'orange' },
  french: { icon: faWineGlass, hue: 'purple' },
  spanish: { icon: faShrimp, hue: 'red' },
  german: { icon: faHotdog, hue: 'brown' },
  greek: { icon: faLemon, hue: 'blue' },
  mediterranean: { icon: faLemon, hue: 'teal' },
  middle_eastern: { icon: faPlateWheat, hue: 'brown' },
  turkish: { icon: faFireBurner, hue: 'red' },
  kebab: { icon: faFireBurner, hue: 'brown' },
  mexican: { icon: faPepperHot, hue: 'green' },
  american: { icon: faHotdog, hue: 'blue' },
  western: { icon: faUtensils, hue: 'purple' },
  burger: { icon: faBurger, hue: 'brown' },
  sandwich: { icon: faBreadSlice, hue: 'green' },
  deli: { icon: faBreadSlice, hue: 'red' },
  chicken: { icon: faDrumstickBite, hue: 'orange' },
  steak_house: { icon: faCow, hue: 'brown' },
  barbecue: { icon: faFireBurner, hue: 'red' },
  seafood: { icon: faShrimp, hue: 'blue' },
  salad: { icon: faCarrot, hue: 'green' },
  regional: { icon: faUtensils, hue: 'orange' },
  international: { icon: faUtensils, hue: 'teal' },
  coffee_shop: { icon: faMugHot, hue: 'purple' },
  cafe: { icon: faMugSaucer, hue: 'brown' },
  tea: { icon: faMugHot, hue: 'green' },
  bubble_tea: { icon: faGlassWater, hue: 'pink' },
  juice: { icon: faLemon, hue: 'orange' },
  bakery: { icon: faBreadSlice, hue: 'brown' },
  bagel: { icon: faBreadSlice, hue: 'orange' },
  dessert: { icon: faCookieBite, hue: 'pink' },
  cake: { icon: faCakeCandles, hue: 'pink' },
  donut: { icon: faCookieBite, hue: 'orange' },
  ice_cream: { icon: faIceCream, hue: 'pink' },
  bar: { icon: faMartiniGlassCitrus, hue: 'purple' },
  wine_bar: { icon: faWineGlass, hue: 'red' },
  pub: { icon: faBeerMugEmpty, hue: 'brown' },
  biergarten: { icon: faBeerMugEmpty, hue: 'green' },
  fast_food: { icon: faBurger, hue: 'red' },
  food_court: { icon: faUtensils, hue: 'orange' },
  buffet: { icon: faUtensils, hue: 'pink' },
  restaurant: { icon: faUtensils, hue: 'blue' },
  vegetarian: { icon: faLeaf, hue: 'green' },
  vegan: { icon: faLeaf, hue: 'green' },
  halal: { icon: faUtensils, hue: 'green' },
  breakfast: { icon: faEgg, hue: 'orange' },
  brunch: { icon: faEgg, hue: 'teal' },
  lunch: { icon: faUtensils, hue: 'orange' },
  late_night: { icon: faMoon, hue: 'purple' },
  cheap: { icon: faCoins, hue: 'green' },
  date: { icon: faWineGlass, hue: 'pink' },
  big_groups: { icon: faUserGroup, hue: 'blue' },
  drinks: { icon: faMartiniGlassCitrus, hue: 'purple' },
  spicy: { icon: faPepperHot, hue: 'red' },
  takeout: { icon: faBagShopping, hue: 'teal' },
};
