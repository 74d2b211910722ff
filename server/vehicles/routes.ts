import { createHash } from 'node:crypto';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { type InferType, number, object, string } from 'yup';
import type { CatalogueIndex } from '../../src/types/catalogue';
import { MAX_QUERY_LENGTH } from '../../src/utils/text/fold';
import { PAGE_SIZE, searchVehicles } from '../../src/utils/vehicles/catalogueSearch';
import {
  findVehicle,
  listMakes,
  listModels,
  listTrims,
  listYears,
} from '../../src/utils/vehicles/catalogueSteps';
import { isCached, sendJson } from '../http/documents';
import type { Shape } from '../http/shapes';
import { Refusal } from '../Refusal';
import type { RouteContext } from '../subject';
import { loadIndex } from './loadIndex';
import { CHOICES, MATCHES, VEHICLE } from './shapes';
import type { VehicleTable } from './table';

const MAX_PAGE_SIZE = 200;

const name = string().max(MAX_QUERY_LENGTH).required();
const search = object({
  q: string().max(MAX_QUERY_LENGTH).default(''),
  offset: number().integer().min(0).default(0),
  limit: number().integer().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});
const ofMake = object({ make: name });
const ofModel = ofMake.shape({ model: name });
const ofYear = ofModel.shape({ year: number().integer().required() });
const ofId = object({ sourceId: string().required() });

export function vehicleRoutes(app: FastifyInstance, { watch }: RouteContext<VehicleTable>): void {
  const catalogue = watch(snapshot => loadIndex(snapshot.parse()));

  function answer<Input>(
    path: string,
    { gives, ...schema }: FastifySchema & { gives: Shape },
    find: (index: CatalogueIndex, input: Input) => unknown,
  ) {
    const replies = { 200: gives, 304: 'It has not changed' };
    app.get(path, { schema: { ...schema, replies, tags: ['Reference'] } }, async (request, reply) => {
      const input = schema.params ? request.params : request.query;
      const body = JSON.stringify(find(await catalogue(), input as Input));
      // From the body, since a new release can answer otherwise from the same table.
      const etag = `W/"${createHash('sha1').update(body).digest('base64url')}"`;
      if (isCached(request, reply, etag)) return reply.code(304).send();
      return sendJson(request, reply, body);
    });
  }

  answer<InferType<typeof search>>(
    '/vehicles',
    { summary: 'Search the catalogue by free text', querystring: search, gives: MATCHES },
    (index, { q, ...range }) => searchVehicles(index, q, range),
  );
  answer(
    '/vehicles/makes',
    { summary: 'The makes, those common in Turkey first', gives: CHOICES },
    listMakes,
  );
  answer<InferType<typeof ofMake>>(
    '/vehicles/models',
    { summary: 'A make’s models', querystring: ofMake, gives: CHOICES },
    (index, { make }) => listModels(index, make),
  );
  answer<InferType<typeof ofModel>>(
    '/vehicles/years',
    { summary: 'A model’s years', querystring: ofModel, gives: CHOICES },
    (index, { make, model }) => listYears(index, make, model),
  );
  answer<InferType<typeof ofYear>>(
    '/vehicles/trims',
    { summary: 'A model’s vehicles of one year', querystring: ofYear, gives: MATCHES },
    (index, { make, model, year }) => listTrims(index, make, model, year),
  );
  answer<InferType<typeof ofId>>(
    '/vehicles/:sourceId',
    { summary: 'One vehicle', params: ofId, gives: VEHICLE },
    (index, { sourceId }) => {
      const vehicle = findVehicle(index, sourceId);
      if (!vehicle) throw new Refusal('No vehicle has that id.', { status: 404 });
      return vehicle;
    },
  );
}
