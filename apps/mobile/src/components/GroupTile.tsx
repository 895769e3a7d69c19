import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faBowlFood } from '@fortawesome/free-solid-svg-icons/faBowlFood';
import { faBowlRice } from '@fortawesome/free-solid-svg-icons/faBowlRice';
import { faBurger } from '@fortawesome/free-solid-svg-icons/faBurger';
import { faFish } from '@fortawesome/free-solid-svg-icons/faFish';
import { faIceCream } from '@fortawesome/free-solid-svg-icons/faIceCream';
import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { faLemon } from '@fortawesome/free-solid-svg-icons/faLemon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPepperHot } from '@fortawesome/free-solid-svg-icons/faPepperHot';
import { faPizzaSlice } from '@fortawesome/free-solid-svg-icons/faPizzaSlice';
import { faShrimp } from '@fortawesome/free-solid-svg-icons/faShrimp';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faWineGlass } from '@fortawesome/free-solid-svg-icons/faWineGlass';
import type { ReactElement } from 'react';

import type { Hue } from '../theme/colors';
import { selectByHash } from '../utils/hash';
import { IconTile } from './IconTile';

const GROUP_APPEARANCES = [
  { icon: faBowlFood, hue: 'orange' },
  { icon: faMugHot, hue: 'purple' },
  { icon: faFish, hue: 'teal' },
  { icon: faPepperHot, hue: 'red' },
  { icon: faWineGlass, hue: 'pink' },
  { icon: faBurger, hue: 'brown' },
  { icon: faLeaf, hue: 'green' },
  { icon: faUtensils, hue: 'blue' },
  { icon: faPizzaSlice, hue: 'red' },
  { icon: faIceCream, hue: 'pink' },
  { icon: faBowlRice, hue: 'purple' },
  { icon: faShrimp, hue: 'orange' },
  { icon: faLemon, hue: 'green' },
] as const;

interface GroupTileProps {
  groupId: string;
  size?: number;
}

export function GroupTile({ groupId, size = 52 }: GroupTileProps): ReactElement {
  const appearance = selectByHash<{ icon: IconDefinition; hue: Hue }>(GROUP_APPEARANCES, groupId);
  return <IconTile {...appearance} size={size} />;
}
