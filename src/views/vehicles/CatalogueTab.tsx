import { type ComponentProps, useMemo, useState } from 'react';
import { SearchField } from '../../components/forms/SearchField';
import { useNextFrame } from '../../hooks/useNextFrame';
import { t } from '../../utils/i18n/translate';
import { MAX_QUERY_LENGTH } from '../../utils/text/fold';
import { CatalogueList } from './CatalogueList';

const NO_STEPS: string[] = [];

export function CatalogueTab({ navigation }: Pick<ComponentProps<typeof CatalogueList>, 'navigation'>) {
  const [text, setText] = useState('');
  const query = useNextFrame(text.trim());
  const ask = useMemo(() => ({ query, path: NO_STEPS }), [query]);
  return (
    <>
      <SearchField
        label={t('catalogue.search')}
        placeholder={t('catalogue.hint')}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <CatalogueList ask={ask} navigation={navigation} />
    </>
  );
}
