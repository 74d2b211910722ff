import { apiAt } from '../server/testing/drivers';
import { startMailServer } from '../server/testing/mailServer';
import { en } from '../src/utils/i18n/en';
import { test as base } from './server';
import { expect, press, shown } from './app';

export const EMAIL = 'ayse@example.com';

/** Adds a real mail server, the API as another client would call it, and a second device with storage of its own. */
export const test = base.extend({
  expectsRefusals: true,
  mail: async ({}, provide) => {
    const mail = await startMailServer();
    await provide(mail);
    await mail.stop();
  },
  serverSettings: ({ mail }, provide) => provide({ SMTP_URL: mail.url }),
  api: ({ server, mail }, provide) => provide(apiAt(server.url, mail)),
  tablet: async ({ browser }, provide) => {
    const [page, faults] = [await browser.newPage(), []];
    page.on('pageerror', error => faults.push(error.message));
    await provide(page);
    await page.close();
    expect(faults).toEqual([]);
  },
});

export async function askCode(page, email = EMAIL, { account } = en) {
  await page.getByRole('textbox', { name: account.email }).fill(email);
  await press(page, account.send);
  await expect(page.getByRole('textbox', { name: account.code })).toBeFocused();
}

export async function enterCode(page, code, { account } = en) {
  await page.getByRole('textbox', { name: account.code }).fill(code);
  await press(page, account.signIn);
}

export const untilSynced = (page, { account } = en) =>
  expect(shown(page, new RegExp(`^${account.stage.synced}$`))).toBeVisible();

/** From the Account screen. */
export async function signIn(page, mail, email = EMAIL) {
  await askCode(page, email);
  await enterCode(page, mail.codeFor(email));
  await untilSynced(page);
}

export const storedText = async page => {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const personal = origins
    .flatMap(({ indexedDB = [] }) => indexedDB)
    .filter(({ name }) => !name.endsWith('tables'));
  const records = personal.flatMap(({ stores }) => stores).flatMap(store => store.records);
  return JSON.stringify([records, origins.flatMap(({ localStorage }) => localStorage)]);
};
