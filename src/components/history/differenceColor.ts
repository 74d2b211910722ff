import type { ColorRole } from '../../theme/colors';
import type { ComparedLine } from '../../types/spending';

/** Red over the estimate and green under it. Against a lower bound, neither is sure. */
export const differenceColor = ({ difference, isComplete }: ComparedLine): ColorRole =>
  !difference || !isComplete ? 'quiet' : difference > 0 ? 'danger' : 'good';
