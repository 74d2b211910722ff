import type { Page } from '@playwright/test';

// As text, since it runs in the page.
const writing = (database: string, texts: Record<string, string>) => `new Promise((resolve, reject) => {
  const opening = indexedDB.open('${database}', 1);
  opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
  opening.onsuccess = () => {
    const transaction = opening.result.transaction('entries', 'readwrite');
    const rows = Object.entries(${JSON.stringify(texts)});
    for (const [key, text] of rows) transaction.objectStore('entries').put(text, key);
    transaction.oncomplete = () => resolve(opening.result.close());
    transaction.onerror = reject;
  };
})`;

/** Puts texts into one of the app's databases, as an earlier run would have left them. It closes the app. */
export async function store(page: Page, database: string, texts: Record<string, string>): Promise<void> {
  await page.route('**/blank', route =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('./blank');
  await page.evaluate(writing(database, texts));
}
