import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { type InferType, object, string } from 'yup';
import { codeField, emailField } from '../../src/utils/account/inputs';
import { log } from '../log';
import { Refusal } from '../Refusal';
import { CODES_AN_HOUR, countCode } from './codeCounts';
import { endOfSession } from './guard';
import { LETTERS, languageOf } from './letters';
import type { Accounts } from './service';
import { TOKENS } from './shapes';

const askBody = object({ email: emailField });
const signInBody = object({ email: emailField, code: codeField });
const tokenBody = object({ refreshToken: string().required() });

const BODY_BYTES = 4000;

const described = (summary: string, body: unknown, replies: FastifySchema['replies']) => ({
  bodyLimit: BODY_BYTES,
  schema: { summary, tags: ['Accounts'], body, replies },
});

export function signInRoutes(app: FastifyInstance, { db, auth, keys, tokens, sendMail }: Accounts): void {
  app.post<{ Body: InferType<typeof askBody> }>(
    '/auth/code',
    described('Mails a code, in the language of Accept-Language', askBody, { 202: { type: 'object' } }),
    async (request, reply) => {
      const { email } = request.body;
      if (
        (await countCode(db, keys.disguise(normalizeIP(request.ip)))) > CODES_AN_HOUR.caller ||
        (await countCode(db, keys.disguise(email))) > CODES_AN_HOUR.address
      ) {
        throw new Refusal('Too many codes have been asked for. Try again in an hour.', { status: 429 });
      }
      const letter = LETTERS[languageOf(request.headers['accept-language'])](await auth.newCode(email));
      await sendMail({ to: email, ...letter }).catch(({ code, responseCode }) => {
        // The error's own words hold the address.
        log.error({ code, responseCode }, 'A mail could not be sent');
        throw new Refusal('The mail could not be sent. Try again later.', { status: 503 });
      });
      return reply.code(202).send({});
    },
  );

  app.post<{ Body: InferType<typeof signInBody> }>(
    '/auth/sign-in',
    described('Trades a code for tokens. The first time makes the account', signInBody, { 200: TOKENS }),
    async ({ body }) => {
      const session = await auth.signIn(body.email, body.code);
      if (!session) throw new Refusal('The code is wrong, used or too old.', { status: 401 });
      return tokens.issue(session);
    },
  );

  app.post<{ Body: InferType<typeof tokenBody> }>(
    '/auth/refresh',
    described('Gives new tokens', tokenBody, { 200: TOKENS }),
    async ({ body }) => {
      const named = await tokens.readRefresh(body.refreshToken);
      const session = named && (await auth.sessionOf(named.token));
      if (!session) throw await endOfSession(db, named?.userId);
      return tokens.issue(session);
    },
  );

  app.post<{ Body: InferType<typeof tokenBody> }>(
    '/auth/sign-out',
    described('Ends the session, and with it all of its tokens', tokenBody, { 204: 'It has ended' }),
    async ({ body }, reply) => {
      const named = await tokens.readRefresh(body.refreshToken);
      if (named) await auth.signOut(named.token);
      return reply.code(204).send();
    },
  );
}
