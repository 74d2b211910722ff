import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import type { OwnPrice, SoldFuel } from '../../types/fuel';
import { formatTyped } from '../../utils/i18n/format';
import { toKurus, toLira } from '../../utils/money/kurus';
import { quantityField } from '../../utils/text/quantityField';
import { readNumber } from '../../utils/text/readNumber';
import { useLeaveGuard } from '../useLeaveGuard';
import { setOwnPrice, usePreferences } from './usePreferences';

const field = quantityField('price', { mayBeBlank: true });
const schema = object({ price: field, home: field });

type FieldName = 'price' | 'home';

/** A good price is kept however the screen is left. A bad one holds the driver back. */
export function useOwnPriceForm(fuel: SoldFuel) {
  const navigation = useNavigation();
  const { [fuel]: own, home } = usePreferences(({ ownPrices }) => ownPrices);
  const textOf = (price?: OwnPrice) => formatTyped(price && toLira(price.kurus));
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { price: textOf(own), home: textOf(home) },
    mode: 'onTouched',
  });
  const texts = useWatch({ control });

  // Typing the same price again renews its date, so this follows edits and not the value.
  const edited = useRef(new Set<FieldName>());
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        for (const name of edited.current) {
          const kurus = toKurus(readNumber(texts[name] ?? '').value ?? 0);
          if (field.isValidSync(texts[name])) setOwnPrice(name === 'home' ? name : fuel, kurus);
        }
      }),
    [navigation, fuel, texts],
  );

  return {
    own,
    guard: useLeaveGuard(!schema.isValidSync(texts)),
    finish: handleSubmit(() => navigation.goBack()),
    control,
    markEdited: (name: FieldName) => edited.current.add(name),
  };
}
