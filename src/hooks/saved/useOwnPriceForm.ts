import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import type { SoldFuel } from '../../types/fuel';
import { formatTyped } from '../../utils/i18n/format';
import { toKurus, toLira } from '../../utils/money/kurus';
import { quantityField } from '../../utils/text/quantityField';
import { readNumber } from '../../utils/text/readNumber';
import { useLeaveGuard } from '../useLeaveGuard';
import { setOwnPrice, usePreferences } from './usePreferences';

const schema = object({ price: quantityField('price', { mayBeBlank: true }) });

/** A good price is kept however the screen is left. A bad one holds the driver back. */
export function useOwnPriceForm(fuel: SoldFuel) {
  const navigation = useNavigation();
  const own = usePreferences(({ ownPrices }) => ownPrices[fuel]);
  const defaultValues = { price: formatTyped(own && toLira(own.kurus)) };
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
  const price = useWatch({ control, name: 'price' });
  const isValid = schema.isValidSync({ price });

  // Typing the same price again renews its date, so this follows edits and not the value.
  const wasEdited = useRef(false);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (wasEdited.current && isValid) setOwnPrice(fuel, toKurus(readNumber(price).value ?? 0));
      }),
    [navigation, fuel, price, isValid],
  );

  return {
    own,
    guard: useLeaveGuard(!isValid),
    finish: handleSubmit(() => navigation.goBack()),
    control,
    markEdited: () => (wasEdited.current = true),
  };
}
