/**
 * Writes server/openapi.json and the app's files in src/data/api/generated/.
 * With --check, writes nothing and fails if a file is stale.
 */
import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTypescript, { astToString } from 'openapi-typescript';

const GENERATED_DIRECTORY = 'src/data/api/generated';
const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const CONSTRAINT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
  'pattern',
];

interface JsonSchema {
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

/** Maps the values of `record`, and omits those that map to an empty object. */
function mapNonEmptyValues<Value>(
  record: Record<string, Value>,
  mapValue: (value: Value) => object,
): object {
  return Object.fromEntries(
    Object.entries(record)
      .map(([key, value]) => [key, mapValue(value)] as const)
      .filter(([, value]) => Object.keys(value).length > 0),
  );
}

function getFieldConstraints(field: JsonSchema): object {
  // A nullable field is `anyOf: [type, null]`.
  const entries = Object.entries(field.anyOf?.[0] ?? field);
  return Object.fromEntries(
    entries.filter(([keyword]) => CONSTRAINT_KEYWORDS.includes(keyword)),
  );
}

function renderConstant(name: string, value: unknown): string {
  return `${HEADER}export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`;
}

async function renderFiles(): Promise<Record<string, string>> {
  const documentText = execFileSync(
    'poetry',
    ['run', 'python', '-m', 'dev.print_openapi'],
    {
      cwd: 'server',
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  const document = JSON.parse(documentText);
  const types = await openapiTypescript(documentText, {
    defaultNonNullable: false,
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });
  const constraints = mapNonEmptyValues<JsonSchema>(
    document.components.schemas,
    schema => mapNonEmptyValues(schema.properties ?? {}, getFieldConstraints),
  );
  return {
    'server/openapi.json': documentText,
    [`${GENERATED_DIRECTORY}/schemaHash.ts`]: renderConstant(
      'schemaHash',
      hash('sha256', JSON.stringify(document.components.schemas)),
    ),
    [`${GENERATED_DIRECTORY}/types.ts`]: HEADER + astToString(types),
    [`${GENERATED_DIRECTORY}/constraints.ts`]: renderConstant(
      'constraints',
      constraints,
    ),
    [`${GENERATED_DIRECTORY}/referenceData.ts`]: renderConstant(
      'referenceData',
      document['x-reference-data'],
    ),
  };
}

async function main(): Promise<void> {
  const isCheck = process.argv.includes('--check');
  for (const [path, content] of Object.entries(await renderFiles())) {
    if (!isCheck) {
      writeFileSync(path, content);
    } else if (readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is stale. Run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

void main();
