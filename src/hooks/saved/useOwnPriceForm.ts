import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import type { OwnPrice, SoldFuel } from '../../types/fuel';
import { formatTyped } from '../../utils/i18n/format';
import { toKurus, toLira } from '../../utils/money/kurus';
import { quantityField } from '../../utils/text/quantityField';
import { readQuantity } from '../../utils/text/readQuantity';
import { dayOf } from '../../utils/time/days';
import { useLeaveGuard } from '../useLeaveGuard';
import { applyOwnPrice, storeOwnPrice, usePreferences } from './usePreferences';

const schema = object({ price: quantityField('price', { mayBeBlank: true }) });

/** A good price is stored as it is typed. A bad one puts the earlier price back, and holds the driver. */
export function useOwnPriceForm(fuel: SoldFuel) {
  const navigation = useNavigation();
  const earlier = usePreferences(({ ownPrices }) => ownPrices[fuel]);
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { price: formatTyped(earlier && toLira(earlier.kurus)) },
    mode: 'onTouched',
  });
  const [typed, setTyped] = useState<{ price?: OwnPrice; isBad: boolean }>();

  function keep(text: string) {
    const { value, failure } = readQuantity(text, 'price');
    const isBad = !!failure && failure !== 'blank';
    const price = isBad ? earlier : value ? { kurus: toKurus(value), date: dayOf(new Date()) } : undefined;
    setTyped({ price, isBad });
    storeOwnPrice(fuel, price);
  }

  // A new price searches for routes again, which is too slow to do at each keystroke.
  useEffect(
    () => navigation.addListener('beforeRemove', () => typed && applyOwnPrice(fuel, typed.price)),
    [navigation, fuel, typed],
  );

  return {
    own: typed ? typed.price : earlier,
    guard: useLeaveGuard(!!typed?.isBad),
    finish: handleSubmit(() => navigation.goBack()),
    control,
    keep,
    backToListed() {
      setValue('price', '', { shouldValidate: true });
      keep('');
    },
  };
}
