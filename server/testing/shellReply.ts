import shipped from '../../data/fuelPrices.json';

const ANKARA = shipped.pumps.byProvince['06'];

export const ANKARA_DIESEL = ANKARA.diesel;

/** The least that Shell's feed takes: Ankara, with its diesel at this multiple of the shipped price. */
export function shellReply(times: number): string {
  const prices = { 37: ANKARA.petrol, 34: Number((ANKARA_DIESEL * times).toFixed(2)) };
  return JSON.stringify({
    products: [],
    groups: [{ cityCode: '006', counties: [{ countyName: 'CANKAYA', prices }] }],
  });
}
