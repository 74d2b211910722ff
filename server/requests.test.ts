import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import Fastify from 'fastify';
import { accountServer } from './testing/accountServer';
import { damaged, fuzzRuns, oddValue } from './testing/damage';
import { change } from './testing/drivers';
import { ferryFile } from './testing/ferryFile';
import { TOKEN } from './testing/serverProcess';
import { testServer } from './testing/testServer';

const QUERIES = {
  '/tariffs': { since: '2027-01-01' },
  '/roadworks': { bbox: '26,36,45,42' },
  '/places': { kind: 'fuel' },
  '/vehicles': { q: 'egea 2019', offset: 1, limit: 2 },
  '/vehicles/years': { make: 'Fiat', model: 'Egea' },
  '/vehicles/trims': { make: 'Fiat', model: 'Egea', year: 2022 },
  '/operator/imports': { kind: 'ferries', before: 5, limit: 2 },
};

function assertAnswered({ status, body }) {
  assert.ok(status < 500, `The status was ${status}.`);
  if (status >= 400) {
    assert.deepEqual(
      Object.keys(body).filter(key => key !== 'reason'),
      ['message'],
    );
  }
}

test('/openapi.json describes each route’s reply, and real replies fit it', async t => {
  const server = await accountServer(t);
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  for (const [path, methods] of Object.entries(paths)) {
    for (const { responses } of Object.values(methods)) {
      assert.ok(responses[200]?.content ?? responses[202] ?? responses[204], path);
    }
  }

  const driver = await server.signIn('ayse@example.com');
  const operator = { authorization: `Bearer ${TOKEN}` };
  const calls = [
    ['POST', '/operator/kinds/{name}/import', '/operator/kinds/ferries/import', ferryFile(500)],
    ...Object.entries(QUERIES).map(([path, query]) => ['GET', path, `${path}?${new URLSearchParams(query)}`]),
    ...['/health', '/fuel-prices', '/vehicles/makes', '/operator/status'].map(path => ['GET', path, path]),
    ['POST', '/auth/refresh', '/auth/refresh', driver.tokens],
    ['POST', '/sync', '/sync', { changes: [change('a', 1, 1), change('b', 1), {}] }, driver.headers],
    ['GET', '/me/export', '/me/export', undefined, driver.headers],
  ];
  // Fastify's own validator is the judge.
  const judge = Fastify({ ajv: { customOptions: { coerceTypes: false } } });
  calls.forEach(([method, path], index) => {
    const { schema } = paths[path][method.toLowerCase()].responses[200].content['application/json'];
    judge.post(`/${index}`, { schema: { body: schema } }, async () => 'It fits.');
  });
  for (const [index, [method, , url, body, headers = operator]] of calls.entries()) {
    const payload = (await server.call(method, url, body, headers)).body;
    assert.equal((await judge.inject({ method: 'POST', url: `/${index}`, payload })).body, 'It fits.', url);
  }
});

test('a page of vehicles travels compressed', async t => {
  const { app, get } = await testServer(t);
  const { rawPayload } = await app.inject({ url: '/vehicles', headers: { 'accept-encoding': 'gzip' } });
  assert.deepEqual(JSON.parse(String(gunzipSync(rawPayload))), await get('/vehicles'));
});

test('a damaged query or path is answered, or refused in words', async t => {
  const server = await accountServer(t);
  const asText = value =>
    encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());
  const withQuery = Object.entries(QUERIES).map(([path, query]) =>
    fc
      .tuple(fc.constantFrom(...Object.keys(query), 'constructor'), oddValue, fc.boolean())
      .map(([name, odd, isTwice]) => {
        const rest = Object.entries(query).filter(([key]) => isTwice || key !== name);
        return ['GET', `${path}?${new URLSearchParams(rest)}&${name}=${asText(odd)}`];
      }),
  );
  const withPath = fc
    .tuple(
      fc.constantFrom(
        'GET /vehicles/*',
        'GET /operator/kinds/*/export',
        'POST /operator/imports/*/undo',
        'POST /operator/feeds/*/held',
      ),
      fc.oneof(oddValue.map(asText), fc.constant('%E0%A4%A')),
    )
    .map(([route, odd]) => route.replace('*', odd).split(' '));
  const isAnswered = async ([method, path]) =>
    assertAnswered(await server.call(method, path, undefined, { authorization: `Bearer ${TOKEN}` }));
  await fc.assert(fc.asyncProperty(fc.oneof(...withQuery, withPath, withPath), isAnswered), fuzzRuns(200));
});

test('a damaged body is answered, or refused in words', async t => {
  const server = await accountServer(t);
  const driver = await server.signIn('ayse@example.com');
  const bodies = Object.entries({
    '/auth/code': { email: 'ali@example.com' },
    '/auth/sign-in': { email: 'ali@example.com', code: '123456' },
    '/auth/refresh': { refreshToken: driver.tokens.refreshToken },
    '/sync': { cursor: '0.1', changes: [change('a', 1, { to: ['Bolu'] }), change('b', 2)] },
  }).map(([path, body]) => fc.tuple(fc.constant(path), damaged(JSON.stringify(body))));
  const isAnswered = async ([path, body]) =>
    assertAnswered(await server.call('POST', path, String(body), driver.headers));
  await fc.assert(fc.asyncProperty(fc.oneof(...bodies), isAnswered), fuzzRuns(200));
  const deep = '{"a":'.repeat(100_000) + 1 + '}'.repeat(100_000);
  for (const body of [
    `{"changes":${deep}}`,
    `{"changes":[],"cursor":${deep}}`,
    '{"changes":[],"cursor":{"toString":1}}',
  ]) {
    assert.match(
      (await server.call('POST', '/sync', body, driver.headers)).body.message,
      /is not of the right type/,
    );
  }
  assert.equal((await driver.sync([change('last', 1, 1)])).status, 200);
  assert.ok((await driver.export()).body.records.some(({ id }) => id === 'last'));
});
