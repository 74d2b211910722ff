import { Cron } from 'croner';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/schema';
import type { Office } from '../imports/office';
import { log } from '../log';
import type { Feed } from '../subject';
import { FEEDS, feedNamed } from '../subjects';
import { pullFeed } from './pullFeed';

const HOUR_MS = 3_600_000;

/** A pull that fails, or whose process dies, is tried again after this. No pull may run as long. */
const RETRY_HOURS = 1;

const inHours = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();

export async function addMissingFeeds(db: Database): Promise<void> {
  for (const { name } of FEEDS) {
    await db
      .insertInto('feeds')
      .values({ name, due_at: inHours(0) })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** Of all the processes that find a feed due, only the one whose update lands pulls it. */
async function pullIfDue(office: Office, feed: Feed) {
  const postpone = (hours: number) =>
    office.db
      .updateTable('feeds')
      .set({ due_at: inHours(hours) })
      .where('name', '=', feed.name);
  const claim = await postpone(RETRY_HOURS).where('due_at', '<=', inHours(0)).executeTakeFirstOrThrow();
  if (!claim.numUpdatedRows) return;
  try {
    await pullFeed(office, feed, {});
    await postpone(feed.everyHours).execute();
  } catch (error) {
    if (!office.stopping.aborted) throw error;
    await postpone(0).execute();
  }
}

export function scheduleFeeds(app: FastifyInstance, office: Office): void {
  const feeds = office.settings.feeds.map(({ name }) => feedNamed(name));
  if (!feeds.length) return;
  let round = Promise.resolve();

  async function pullAllDue() {
    for (const feed of feeds) {
      if (office.stopping.aborted) return;
      await pullIfDue(office, feed).catch(err => log.warn({ err }, `The feed "${feed.name}" failed`));
    }
  }

  const clock = new Cron('* * * * *', { protect: true, unref: true });
  app.addHook('onListen', async () => {
    clock.schedule(() => (round = pullAllDue()));
    clock.trigger();
  });
  app.addHook('onClose', async () => {
    clock.stop();
    await round;
  });
}
