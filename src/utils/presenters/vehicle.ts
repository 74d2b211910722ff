import type { Figures } from '../../types/vehicles';
import { formatTyped } from '../i18n/format';
import { t } from '../i18n/translate';

export function consumptionText({ cityL100, highwayL100, kwh100 }: Figures): string {
  if (kwh100) return t('garage.mixed', { amount: formatTyped(kwh100), unit: t('unit.kwhPer100') });
  if (cityL100 === highwayL100) {
    return t('garage.mixed', { amount: formatTyped(cityL100), unit: t('unit.litresPer100') });
  }
  return t('garage.litres', { city: formatTyped(cityL100), highway: formatTyped(highwayL100) });
}
