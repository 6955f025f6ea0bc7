/** Writes the app's API types and field limits from server/openapi.json. --check only compares. */
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTS, { astToString } from 'openapi-typescript';

type JsonSchema = Record<string, unknown> & {
  properties?: Record<string, JsonSchema>;
  anyOf?: JsonSchema[];
};

const HEADER = '// Generated from server/openapi.json by `npm run api:generate`.\n\n';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];

function renderFieldLimits(schemas: Record<string, JsonSchema>): string {
  const lines = Object.entries(schemas).flatMap(([schemaName, { properties = {} }]) => {
    const fields = Object.entries(properties).flatMap(([fieldName, field]) => {
      const limits = Object.entries(field.anyOf?.[0] ?? field).filter(([keyword]) =>
        LIMIT_KEYWORDS.includes(keyword),
      );
      return limits.length
        ? [`    ${fieldName}: ${JSON.stringify(Object.fromEntries(limits))},`]
        : [];
    });
    return fields.length ? [`  ${schemaName}: {`, ...fields, '  },'] : [];
  });
  return ['export const fieldLimits = {', ...lines, '} as const;\n'].join('\n');
}

async function main(): Promise<void> {
  const specification = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
  const files = {
    'src/api/fieldLimits.ts': renderFieldLimits(specification.components.schemas),
    'src/api/schema.d.ts': astToString(
      await openapiTS(specification, { defaultNonNullable: false }),
    ),
  };
  for (const [path, content] of Object.entries(files)) {
    if (!process.argv.includes('--check')) {
      writeFileSync(path, HEADER + content);
    } else if (readFileSync(path, 'utf8') !== HEADER + content) {
      console.error(`${path} is stale; run \`npm run api:generate\`.`);
      process.exitCode = 1;
    }
  }
}

void main();
