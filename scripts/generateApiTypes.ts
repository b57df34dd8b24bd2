import {readFile, writeFile} from 'node:fs/promises';
import generateTypes, {astToString} from 'openapi-typescript';
import {format, resolveConfig} from 'prettier';

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

async function writeGeneratedFile(fileName: string, source: string): Promise<void> {
  const filepath = `src/services/generated/${fileName}`;
  const options = await resolveConfig(filepath);
  await writeFile(filepath, await format(HEADER + source, {...options, filepath}));
}

async function generateApiFiles(): Promise<void> {
  const document = JSON.parse(await readFile('server/openapi.json', 'utf8'));
  await writeGeneratedFile('api.ts', astToString(await generateTypes(document)));
  await writeGeneratedFile(
    'limits.ts',
    `export const LIMITS = ${JSON.stringify(document['x-limits'])} as const;`,
  );
}

void generateApiFiles();
