import { useMemo } from 'react';
import { Screen } from '../../components/base/Screen';
import type { ScreenProps } from '../screenProps';
import { CatalogueList } from './CatalogueList';

/** A make's models, a model's years or a year's trims. Each is a screen, so that Back goes one step. */
export function CatalogueScreen({ navigation, route }: ScreenProps<'Catalogue'>) {
  const { path } = route.params;
  const ask = useMemo(() => ({ query: '', path }), [path]);
  return (
    <Screen title={path.join(' ')} onBack={navigation.goBack}>
      <CatalogueList ask={ask} navigation={navigation} />
    </Screen>
  );
}
