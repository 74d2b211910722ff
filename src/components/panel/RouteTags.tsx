import type { RouteTag } from '../../types/estimate';
import { t } from '../../utils/i18n/translate';
import { Badge } from '../base/Badge';

export const TAG_TONES = { cheapest: 'good', fastest: 'accent' } as const;

export const RouteTags = ({ tags }: { tags: RouteTag[] }) =>
  tags.map(tag => <Badge key={tag} label={t(`route.${tag}`)} tone={TAG_TONES[tag]} />);
