import { View } from 'react-native';
import type { TollClass } from '../../types/tolls';
import { t } from '../../utils/i18n/translate';
import { ListRow } from '../base/ListRow';

// The commonest first.
const ORDER: TollClass[] = [1, 2, 6, 3, 4, 5];

export const TollClassList = ({
  value,
  onChange,
}: {
  value: TollClass;
  onChange(value: TollClass): void;
}) => (
  <View role="radiogroup" aria-label={t('vehicle.tollClass')}>
    {ORDER.map(tollClass => (
      <ListRow
        key={tollClass}
        role="radio"
        aria-checked={tollClass === value}
        icon={tollClass === value ? 'radiobox-marked' : 'radiobox-blank'}
        iconColor={tollClass === value ? 'accent' : 'quiet'}
        title={t(`tollClass.class${tollClass}.name`)}
        details={[
          `${t('garage.tollClass', { number: tollClass })} · ${t(`tollClass.class${tollClass}.hint`)}`,
        ]}
        onPress={() => onChange(tollClass)}
      />
    ))}
  </View>
);
