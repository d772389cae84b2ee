// Cuts Noto Sans down to the catalogues' characters. Run it after changing a catalogue.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import kebabCase from 'lodash/kebabCase';
import subsetFont from 'subset-font';

import { LANGUAGE_CODES, LANGUAGES } from '../src/i18n/languages';
import { fontCharacters } from './fontCharacters';

const APP = join(__dirname, '..');
const WEIGHTS = { 400: '400Regular', 700: '700Bold' };

async function cutFonts(): Promise<void> {
  const entries: string[] = [];
  for (const language of LANGUAGE_CODES) {
    const family = LANGUAGES[language].font?.bundled;
    if (!family) continue;
    const source = (file: string): string =>
      require.resolve(`@expo-google-fonts/${kebabCase(family)}/${file}`);
    for (const [weight, style] of Object.entries(WEIGHTS)) {
      const whole = readFileSync(source(`${style}/${family}_${style}.ttf`));
      const name = `${family}-${weight}`;
      const cut = await subsetFont(whole, fontCharacters(language), { targetFormat: 'truetype' });
      writeFileSync(join(APP, `assets/fonts/${name}.ttf`), cut);
      entries.push(`  '${name}': require('../../assets/fonts/${name}.ttf'),\n`);
    }
    copyFileSync(source('LICENSE_FONT'), join(APP, `assets/fonts/${family}-LICENSE.txt`));
  }
  writeFileSync(
    join(APP, 'src/i18n/fontFiles.ts'),
    `// Written by \`npm run fonts\`.\nexport const FONT_FILES: Record<string, number> = {\n${entries.join('')}};\n`
  );
}

void cutFonts();
