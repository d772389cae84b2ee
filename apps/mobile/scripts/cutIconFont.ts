// Cuts Material Design Icons down to those in use, which saves 1.3 MB of font and its icon map.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import pick from 'lodash/pick';
import subsetFont from 'subset-font';

const ICONS_IN_USE = [
  'account-outline',
  'alert-circle-outline',
  'arrow-left',
  'arrow-u-left-top',
  'broom',
  'calendar-blank-outline',
  'calendar-month-outline',
  'check-circle-outline',
  'checkbox-blank-outline',
  'checkbox-marked',
  'chevron-left',
  'chevron-right',
  'clock-edit-outline',
  'clock-outline',
  'clock-plus-outline',
  'close',
  'close-circle',
  'cog-outline',
  'comment-text-outline',
  'content-duplicate',
  'database-outline',
  'drag-horizontal-variant',
  'eye-off-outline',
  'eye-outline',
  'file-document-outline',
  'flask-outline',
  'help-circle-outline',
  'history',
  'lan-disconnect',
  'logout',
  'magnify',
  'open-in-new',
  'pencil-outline',
  'plus',
  'radiobox-blank',
  'radiobox-marked',
  'refresh',
  'star',
  'star-outline',
  'translate',
  'trash-can-outline',
  'weather-night',
];

const APP = join(__dirname, '..');

function readSource(file: string): Buffer {
  return readFileSync(
    require.resolve(`@expo/vector-icons/build/vendor/react-native-vector-icons/${file}`)
  );
}

async function cutIconFont(): Promise<void> {
  const all = JSON.parse(readSource('glyphmaps/MaterialCommunityIcons.json').toString()) as Record<
    string,
    number
  >;
  const codePoints = pick(all, ICONS_IN_USE);
  const characters = String.fromCodePoint(...Object.values(codePoints));
  const font = await subsetFont(readSource('Fonts/MaterialCommunityIcons.ttf'), characters, {
    targetFormat: 'truetype',
  });
  writeFileSync(join(APP, 'assets/fonts/MaterialIconsCut.ttf'), font);
  writeFileSync(
    join(APP, 'src/components/iconMap.json'),
    `${JSON.stringify(codePoints, null, 2)}\n`
  );
}

void cutIconFont();
