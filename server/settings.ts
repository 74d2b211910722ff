import { resolve } from 'node:path';
import { unescape } from 'node:querystring';
import { Refusal } from './Refusal';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  /** Without it, one is generated in `dataDir`. */
  operatorToken?: string;
  /** Signs tokens and guards codes. Without it, one is generated in `dataDir`. */
  authSecret?: string;
  /** Without it, mail is printed. */
  smtpUrl?: string;
  mailFrom: string;
  /** The feeds to pull on a schedule, each with any address that replaces its own. */
  feeds: { name: string; url?: string }[];
  /** In place of each feed's own. */
  feedTimeoutSeconds?: number;
  /** Requests a minute from one address. */
  rateLimit: number;
  /** The addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
}

export type Environment = Record<string, string | undefined>;

const MIN_TOKEN_LENGTH = 16;
const MIN_SECRET_LENGTH = 32;

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d+){3}|::1|\[::1\])$/.test(host);

function wholeNumber(env: Environment, name: string, usual: number, least: number, most: number): number {
  const value = env[name] ? Number(env[name]) : usual;
  if (Number.isInteger(value) && value >= least && value <= most) return value;
  throw new Refusal(`${name} must be a whole number from ${least} to ${most}.`);
}

const readFeeds = (text = '') =>
  text
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(entry => {
      const [name, url] = entry.split(/[=](.*)/);
      return { name, url };
    });

function readAccountSettings(env: Environment, host: string) {
  const [authSecret, smtpUrl] = [env.AUTH_SECRET, env.SMTP_URL].map(text => text?.trim() || undefined);
  if (!isLoopback(host) && (authSecret ?? '').length < MIN_SECRET_LENGTH) {
    throw new Refusal(`On HOST ${host}, set AUTH_SECRET to at least ${MIN_SECRET_LENGTH} random characters.`);
  }
  if (!isLoopback(host) && !smtpUrl) {
    throw new Refusal(`On HOST ${host}, set SMTP_URL, for the sign-in codes.`);
  }
  if (smtpUrl && !(/^smtps?:\/\//.test(smtpUrl) && URL.canParse(smtpUrl))) {
    throw new Refusal('SMTP_URL must be an address that starts with smtp:// or smtps://.');
  }
  const { username, hostname } = new URL(smtpUrl ?? 'smtp://localhost');
  const user = unescape(username);
  const domain = isLoopback(hostname) ? 'localhost' : hostname;
  return {
    authSecret,
    smtpUrl,
    mailFrom: env.MAIL_FROM || (user.includes('@') ? user : `trip-cost@${domain}`),
  };
}

export function readSettings(env: Environment): Settings {
  const host = env.HOST || '127.0.0.1';
  const operatorToken = env.OPERATOR_TOKEN?.trim() || undefined;
  if (!isLoopback(host) && (operatorToken ?? '').length < MIN_TOKEN_LENGTH) {
    throw new Refusal(
      `On HOST ${host}, set OPERATOR_TOKEN to at least ${MIN_TOKEN_LENGTH} random characters.`,
    );
  }
  if (operatorToken && !/^[!-~]+$/.test(operatorToken)) {
    throw new Refusal('OPERATOR_TOKEN travels in a header, so it must be ASCII with no spaces.');
  }
  if (env.DATABASE_URL && !/^postgres(ql)?:\/\//.test(env.DATABASE_URL)) {
    throw new Refusal('DATABASE_URL must start with postgres://. Leave it unset for SQLite.');
  }
  return {
    host,
    port: wholeNumber(env, 'PORT', 4700, 0, 65_535),
    dataDir: resolve(env.DATA_DIR || resolve(__dirname, '../.data')),
    databaseUrl: env.DATABASE_URL || undefined,
    operatorToken,
    ...readAccountSettings(env, host),
    feeds: readFeeds(env.FEEDS),
    feedTimeoutSeconds: env.FEED_TIMEOUT ? wholeNumber(env, 'FEED_TIMEOUT', 0, 1, 1800) : undefined,
    rateLimit: wholeNumber(env, 'RATE_LIMIT', 3000, 1, 1e9),
    trustProxy: env.TRUST_PROXY || undefined,
  };
}
