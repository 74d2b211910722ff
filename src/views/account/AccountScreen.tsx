import { ListRow } from '../../components/base/ListRow';
import { Screen } from '../../components/base/Screen';
import { t } from '../../utils/i18n/translate';
import type { ScreenProps } from '../screenProps';

export const AccountScreen = ({ navigation }: ScreenProps<'Account'>) => (
  <Screen title={t('appName')} onBack={navigation.goBack}>
    <ListRow
      icon="information-outline"
      title={t('about.title')}
      onPress={() => navigation.navigate('About')}
    />
  </Screen>
);
