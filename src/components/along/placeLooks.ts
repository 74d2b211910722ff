import type { ColorRole } from '../../theme/colors';
import type { RoadsideKind } from '../../types/roadside';
import { COST_LOOKS } from '../base/costLooks';
import type { IconName } from '../base/Icon';

export const PLACE_LOOKS: Record<RoadsideKind, { icon: IconName; color: ColorRole }> = {
  fuel: COST_LOOKS.fuel,
  charging: COST_LOOKS.charging,
  food: { icon: 'silverware-fork-knife', color: 'quiet' },
  parking: { icon: 'parking', color: 'quiet' },
};

export const noticeLook = (isClosure: boolean) =>
  isClosure
    ? ({ icon: 'minus-circle', color: 'danger', ground: 'dangerSoft' } as const)
    : ({ icon: 'traffic-cone', color: 'warning', ground: 'warningSoft' } as const);
