// Fails the build if a phone bundle is too large, or holds what it must not.
import { ok } from 'node:assert';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEMO_TOKEN } from '../src/stand-in/site';

type Exported = Readonly<{ bundle: string; assets: readonly { path: string; ext: string }[] }>;

const FOLDER = join(__dirname, '../dist/phones');
const LARGEST_BUNDLE = 5_000_000;
// The icon font, and on Android two weights of three Noto families.
const FONT_COUNTS: Record<string, number> = { ios: 1, android: 7 };

const { fileMetadata } = JSON.parse(readFileSync(join(FOLDER, 'metadata.json'), 'utf8')) as {
  fileMetadata: Record<string, Exported>;
};

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const code = readFileSync(join(FOLDER, bundle));
  const fonts = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(`${platform}: ${(code.length / 1e6).toFixed(2)} MB, ${fonts} font files`);
  ok(code.length <= LARGEST_BUNDLE, `${platform} is over 5 MB`);
  ok(fonts === FONT_COUNTS[platform], `${platform} has fonts that it does not need`);
  ok(!code.includes(DEMO_TOKEN) && !code.includes('JSESSIONID'), `${platform} holds the stand-in`);
}
