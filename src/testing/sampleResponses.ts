import openApi from '../../server/openapi.json';

import { MAYA, TODAY } from './renderScreen';

const SAMPLE_STRINGS = { date: TODAY, 'date-time': `${TODAY}T12:00:00Z`, uuid: MAYA.id };

/** Arrays get one item and nullable values are set, except that a page is the last. */
function createSample(schema) {
  if (schema.$ref) return createSample(openApi.components.schemas[schema.$ref.split('/').at(-1)]);
  if (schema.anyOf) return createSample(schema.anyOf[0]);
  if (schema.enum) return schema.enum[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, type]) => [
          name,
          name === 'nextCursor' ? null : createSample(type),
        ]),
      );
    case 'array':
      return [createSample(schema.items)];
    case 'string':
      return SAMPLE_STRINGS[schema.format] ?? 'Sample';
    case 'boolean':
      return true;
    default:
      return 1;
  }
}

/** Routes for `installFakeServer`: a response of the documented shape for every JSON GET. */
export function createSampleRoutes() {
  const entries = Object.entries(openApi.paths).flatMap(([path, { get }]) => {
    const schema = get?.responses[200]?.content?.['application/json']?.schema;
    return schema ? [[`GET ${path.replace(/{\w+}/g, MAYA.id)}`, createSample(schema)]] : [];
  });
  return Object.fromEntries(entries);
}
