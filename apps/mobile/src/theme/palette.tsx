import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

const DAY = {
  canvas: '#FAF8F4',
  surface: '#F0EDE7',
  field: '#FFFFFF',
  ink: '#1E1C19',
  inkMuted: '#5F5A53',
  outline: '#857F76',
  hairline: '#DFDAD2',
  brand: '#0A6E4A',
  onBrand: '#FFFFFF',
  brandTint: '#D6EBDF',
  total: '#0A6E4A',
  onTotal: '#FFFFFF',
  otherDay: '#F4C769',
  onOtherDay: '#3D2600',
  brandOnInk: '#8FE3BD',
  dayEmpty: '#E4DFD6',
  dayPartial: '#9FD4B7',
  caution: '#7F4E00',
  cautionTint: '#FBEBC8',
  critical: '#B3261E',
  criticalTint: '#FBE3E0',
  onCritical: '#FFFFFF',
};

export type Tone = keyof typeof DAY;
export type Palette = Readonly<Record<Tone, string>>;

const NIGHT: Palette = {
  canvas: '#151412',
  surface: '#24221F',
  field: '#302D29',
  ink: '#EEEBE6',
  inkMuted: '#B0AAA1',
  outline: '#8A847B',
  hairline: '#38352F',
  brand: '#4CCB96',
  onBrand: '#06251A',
  brandTint: '#193A2C',
  total: '#173F2F',
  onTotal: '#D9F3E5',
  otherDay: '#523B0C',
  onOtherDay: '#FBE3B0',
  brandOnInk: '#0A6E4A',
  dayEmpty: '#35322D',
  dayPartial: '#215E44',
  caution: '#F0BC5E',
  cautionTint: '#3B2E12',
  critical: '#FF9A90',
  criticalTint: '#42201D',
  onCritical: '#3A0A06',
};

const PaletteContext = createContext<Palette>(DAY);

/** One subscription to the phone's appearance, rather than one for every text. */
export function PaletteProvider({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return (
    <PaletteContext value={useColorScheme() === 'dark' ? NIGHT : DAY}>{children}</PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
