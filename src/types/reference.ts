import type { Prices } from './prices';

/** Tolls and fares, with every edition. Its parts agree with each other, so they are taken together. */
export type TollPrices = Omit<Prices, 'fuel'>;

/** The reply of `GET /tariffs`. */
export interface TariffsReply extends TollPrices {
  /** When the server's table last changed, in ISO 8601. It is no price's date. */
  changedAt: string;
}

/** One of the server's tables, and how to tell that a reply is one. */
export interface TableSource<Table> {
  path: string;
  query?: Record<string, string>;
  isTable(body: unknown): body is Table;
}

/** A table as the server last gave it. */
export interface TableCopy<Table> {
  table: Table;
  etag?: string;
}

export type ServerFailure = 'unreachable' | 'timedOut' | 'refused' | 'garbled';
