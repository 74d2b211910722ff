import { Refusal } from '../Refusal';

/** A list of what is on the roads describes a day that has come. One dated ahead would shut out every true one. */
export function refuseIfAhead(date: string | null, today: string): void {
  if (date && date > today) throw new Refusal(`The list is dated ${date}, which has not come yet.`);
}

export const olderListNote = (title: string, date: string, kept: string): string =>
  `${title}: the list of ${date} is older than that of ${kept}, which stays.`;
