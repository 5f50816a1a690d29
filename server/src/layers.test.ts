import { ESLint } from 'eslint';
import { configs } from 'typescript-eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint({ overrideConfig: configs.disableTypeChecked });

async function listViolatedRules(importingFile, importedPath) {
  const [{ messages }] = await eslint.lintText(`export type * from '${importedPath}';\n`, {
    filePath: `server/src/${importingFile}`,
  });
  return messages.map(({ ruleId }) => ruleId);
}

it.for([
  ['infrastructure/http/app.ts', '../../modules/auth/sessions.ts'],
  ['infrastructure/jobs/scheduler.ts', '../outbox/worker.ts'],
  ['modules/children/access.ts', '../links/queries.ts'],
  ['modules/stories/routes.ts', '../../createServer.ts'],
])('refuses a type import in %s from %s', async ([importingFile, importedPath]) => {
  expect(await listViolatedRules(importingFile, importedPath)).toContain(
    'import/no-restricted-paths',
  );
});

it('allows a feature to import an earlier one', async () => {
  expect(await listViolatedRules('modules/links/queries.ts', '../children/access.ts')).toEqual([]);
});
