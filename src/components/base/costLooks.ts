import type { ColorRole } from '../../theme/colors';
import type { CostKind } from '../../types/estimate';
import type { IconName } from './Icon';

/** One colour and icon for each kind of cost, the same in the breakdown and on the map. */
export const COST_LOOKS: Record<CostKind, { icon: IconName; color: ColorRole }> = {
  fuel: { icon: 'gas-station', color: 'fuel' },
  charging: { icon: 'ev-station', color: 'fuel' },
  highway: { icon: 'highway', color: 'tolls' },
  bridge: { icon: 'bridge', color: 'tolls' },
  tunnel: { icon: 'tunnel', color: 'tolls' },
  ferry: { icon: 'ferry', color: 'ferries' },
};
