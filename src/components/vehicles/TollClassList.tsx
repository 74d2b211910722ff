import { View } from 'react-native';
import type { TollClass } from '../../types/tolls';
import { t } from '../../utils/i18n/translate';
import { ListRow } from '../base/ListRow';

interface Props {
  choices: TollClass[];
  value: TollClass;
  onChange(value: TollClass): void;
}

export const TollClassList = ({ choices, value, onChange }: Props) => (
  <View role="radiogroup" aria-label={t('vehicle.tollClass')}>
    {[...choices].sort().map(tollClass => (
      <ListRow
        key={tollClass}
        role="radio"
        aria-checked={tollClass === value}
        icon={tollClass === value ? 'radiobox-marked' : 'radiobox-blank'}
        iconColor={tollClass === value ? 'accent' : 'quiet'}
        title={t('garage.tollClass', { number: tollClass })}
        details={[t(`tollClass.class${tollClass}`)]}
        onPress={() => onChange(tollClass)}
      />
    ))}
  </View>
);
