import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { field, parseJson } from '../../src/utils/text/json';
import { maxBytesOf, tooLarge } from '../imports/limits';
import type { ErrorReply, HistoryEntry, ImportReport, Status } from '../imports/reports';
import { type Query, queryOf } from '../operator/queryOf';
import { Refusal } from '../Refusal';
import type { Environment } from '../settings';
import { kindNamed } from '../subjects';
import { type Connection, connect } from './connect';
import { errorLines, historyLines, printable, reportLines, statusLines } from './print';
import { type Arguments, answersIn, readArguments } from './readArguments';
import { USAGE } from './usage';

export interface Printed {
  text: string;
  isRefused: boolean;
}

async function readList(path: string, maxBytes: number): Promise<Buffer> {
  try {
    if ((await stat(path)).size <= maxBytes) return await readFile(path);
  } catch (error) {
    throw new Refusal(`${path} cannot be read (${(error as NodeJS.ErrnoException).code}).`);
  }
  throw tooLarge(maxBytes);
}

async function perform(
  { command, operands, flags }: Arguments,
  { send }: Connection,
  folder: string,
): Promise<Printed> {
  async function call(method: 'GET' | 'POST', path: string, query?: Query, file?: Buffer): Promise<string> {
    const { status, text } = await send(method, path + queryOf(query), file);
    const reply = status === 200 ? undefined : parseJson(text);
    if (status === 200 || field(reply, 'outcome')) return text;
    if (!field(reply, 'message')) throw new Refusal(`The server answered with status ${status}.`);
    const { message, ...details } = reply as ErrorReply;
    throw new Refusal(message, details);
  }
  async function load(path: string, query: Query, file?: Buffer): Promise<Printed> {
    const consent = { dryRun: flags['dry-run'], acceptJumps: flags['accept-jumps'] };
    const report: ImportReport = JSON.parse(await call('POST', path, { ...consent, ...query }, file));
    return { text: printable(reportLines(report)), isRefused: report.outcome === 'held' };
  }
  const done = (lines: string[]) => ({ text: printable(lines), isRefused: false });
  const name = encodeURIComponent(operands[0]);

  switch (command) {
    case 'import': {
      const file = await readList(resolve(folder, operands[1]), maxBytesOf(kindNamed(operands[0])));
      const { date, system, encoding, answer } = flags;
      const query = { name: basename(operands[1]), date, system, encoding, answers: answersIn(answer) };
      return load(`/kinds/${name}/import`, query, file);
    }
    case 'pull':
      return load(`/feeds/${name}/pull`, { url: flags.url });
    case 'accept':
      return load(`/feeds/${name}/held`, { acceptJumps: true });
    case 'export':
      return { text: await call('GET', `/kinds/${name}/export`), isRefused: false };
    case 'status':
      return done(statusLines(JSON.parse(await call('GET', '/status')) as Status));
    case 'history':
      return done(
        historyLines(JSON.parse(await call('GET', '/imports', { kind: operands[0], limit: flags.limit }))),
      );
    case 'undo': {
      const { id, summary }: HistoryEntry = JSON.parse(await call('POST', `/imports/${name}/undo`));
      return done([`Import ${id} is undone: ${summary}`]);
    }
  }
}

export async function runCommand(args: string[], env: Environment): Promise<Printed> {
  if (!args.length || args.includes('--help') || args.includes('-h')) {
    return { text: `${USAGE}\n`, isRefused: !args.length };
  }
  try {
    const parsed = readArguments(args);
    const connection = await connect(env);
    // npm runs a script in the project's folder, and keeps the caller's in INIT_CWD.
    return await perform(parsed, connection, env.INIT_CWD ?? '.').finally(connection.close);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { text: printable(errorLines({ message: error.message, ...error.details })), isRefused: true };
  }
}
