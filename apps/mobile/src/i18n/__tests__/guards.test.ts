import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import ts from 'typescript';

const ROOT = join(__dirname, '../../../../..');

function typeErrorLines(code: string) {
  const file = join(__dirname, 'sample.ts');
  const options = { strict: true, noEmit: true, types: [], skipLibCheck: true };
  const host = ts.createCompilerHost(options);
  const { readFile } = host;
  host.readFile = (name) => (name === file ? code : readFile(name));
  const program = ts.createProgram([file], options, host);
  const source = program.getSourceFile(file)!;
  return program
    .getSemanticDiagnostics(source)
    .map(({ start }) => source.getLineAndCharacterOfPosition(start!).line);
}

test('a wrong key or a missing value is a type error', () => {
  const code = `declare const t: import('../messageTypes').Translate;
    t('home.toFullDay', { duration: '1h' }); t('home.log'); t('common.entries', { count: 1 });
    t('home.noSuchKey');
    t('home.toFullDay');
    t('home.logEntry', { duration: '1h' });
    t('common.entries', { count: '1' });`;
  expect(typeErrorLines(code)).toEqual([2, 3, 4, 5]);
});

test('lint refuses literal text in a screen, and an import across layers', () => {
  const input = `import { Label } from '../components/Label';
    import { jiraOver } from '../jira/axiosClient';
    export const text = <Label onPress={jiraOver}>Hello</Label>;
    export const name = <Label aria-label="OK" />;
    export const japanese = <Label>{'こんにちは'}</Label>;`;
  const args = [
    'eslint',
    '--format',
    'json',
    '--stdin',
    '--stdin-filename',
    'apps/mobile/src/screens/CrashScreen.tsx',
  ];
  const [{ messages }] = JSON.parse(
    spawnSync('npx', args, { cwd: ROOT, input, encoding: 'utf8' }).stdout
  );
  expect(messages.map(({ line, ruleId }) => `${line} ${ruleId}`)).toEqual([
    '2 import/no-restricted-paths',
    '3 i18next/no-literal-string',
    '4 i18next/no-literal-string',
    '5 i18next/no-literal-string',
  ]);
});
