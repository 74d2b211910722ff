import type { CatalogueChoice, CatalogueItem } from '../../types/catalogue';
import { formatNumber } from '../../utils/i18n/format';
import { t } from '../../utils/i18n/translate';
import { carDetails } from '../../utils/presenters/catalogue';
import { Icon } from '../base/Icon';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';

const CHEVRON = <Icon name="chevron-right" />;

export const CarRow = ({ car, onPress }: { car: CatalogueItem; onPress(): void }) => (
  <ListRow
    title={`${car.model} ${car.trim}`.trim()}
    details={[carDetails(car)]}
    trailing={CHEVRON}
    onPress={onPress}
  />
);

export const ChoiceRow = ({
  choice: { name, count },
  onPress,
}: {
  choice: CatalogueChoice;
  onPress(): void;
}) => (
  <ListRow
    title={name}
    aria-label={t('catalogue.choice', { name, number: count })}
    trailing={
      <>
        <Text variant="caption" color="quiet">
          {formatNumber(count)}
        </Text>
        {CHEVRON}
      </>
    }
    onPress={onPress}
  />
);
