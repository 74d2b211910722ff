import { Stack } from '../../components/base/layout';
import { Screen } from '../../components/base/Screen';
import { Segments } from '../../components/forms/Segments';
import { t } from '../../utils/i18n/translate';
import { LastDeletion } from '../LastDeletion';
import type { ScreenProps } from '../screenProps';
import { StorageWarning } from '../StorageWarning';
import { CatalogueTab } from './CatalogueTab';
import { GarageTab } from './GarageTab';

const TABS = ['garage', 'catalogue'] as const;

export function VehiclePickerScreen({ navigation, route }: ScreenProps<'VehiclePicker'>) {
  const { tab = 'garage' } = route.params;
  return (
    <Screen title={t('garage.title')} onBack={navigation.goBack}>
      <Stack $gap="sm" $padX="lg" $padY="xs">
        <Segments
          kind="tab"
          label={t('garage.title')}
          choices={TABS.map(value => ({ value, label: t(`garage.${value}Tab`) }))}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
        <StorageWarning />
      </Stack>
      {tab === 'garage' ? (
        <GarageTab
          onAdd={() => navigation.setParams({ tab: 'catalogue' })}
          onEdit={vehicleId => navigation.navigate('VehicleForm', { vehicleId })}
          onPicked={navigation.goBack}
        />
      ) : (
        <CatalogueTab navigation={navigation} />
      )}
      <LastDeletion of="vehicle" />
    </Screen>
  );
}
