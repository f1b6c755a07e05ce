import type {VenueTier} from '../domain/venue';

export type Scheme = 'light' | 'dark';

const dark = {
  page: '#0B0E14',
  card: '#1A1D23',
  raised: '#21252E',
  border: '#FFFFFF1F',
  backdrop: '#000000',
  text: '#F0F2F5',
  secondary: '#9CA3AF',
  accent: '#7BA1F5',
  button: '#3D6BDB',
  onButton: '#FFFFFF',
  selectedFill: '#4F7EE826',
  selectedBorder: '#4F7EE847',
  gold: '#D4AF37',
  goldFill: '#D4AF371A',
  warning: '#EE8A68',
  success: '#5FC264',
};

export type Colors = typeof dark;

const light: Colors = {
  page: '#EDEEF2',
  card: '#FFFFFF',
  raised: '#F0F1F5',
  border: '#0000001C',
  backdrop: '#000000',
  text: '#111827',
  secondary: '#596170',
  accent: '#2F5FCC',
  button: '#2F5FCC',
  onButton: '#FFFFFF',
  selectedFill: '#2F5FCC14',
  selectedBorder: '#2F5FCC40',
  gold: '#86620A',
  goldFill: '#FFD54A40',
  warning: '#A84020',
  success: '#276C2B',
};

export const PALETTES: Record<Scheme, Colors> = {dark, light};

/** The colours that text and icons may take. */
export type Tone =
  'text' | 'secondary' | 'accent' | 'onButton' | 'gold' | 'warning' | 'success';

/** Android keeps only the hue of a pin's colour, so each tier has a hue of its own. */
export const TIER_COLORS: Record<VenueTier, string> = {
  club: '#1E9E5A',
  theatre: '#1C8FD6',
  hall: '#9160F0',
  arena: '#D9730D',
  stadium: '#E5386D',
};

export type Gradient = readonly [from: string, to: string];

export const HOUSE_LIGHTS: Gradient = ['#D12F6B', '#45197F'];

/** Stage lighting, for a show that has no photo. White text is readable on each. */
const STAGE_LIGHTS: Gradient[] = [
  HOUSE_LIGHTS,
  ['#17806F', '#14284B'],
  ['#C4691A', '#6B1D1D'],
  ['#2456C9', '#141A47'],
  ['#7C3AD6', '#1E1A5E'],
  ['#C9372F', '#471035'],
  ['#12789E', '#2B1B63'],
];

/** The same name always gets the same lighting. */
export function stageLightsFor(name: string): Gradient {
  const hash = Array.from(name).reduce(
    (total, letter) => (total * 31 + letter.charCodeAt(0)) % 1009,
    0,
  );
  return STAGE_LIGHTS[hash % STAGE_LIGHTS.length] ?? HOUSE_LIGHTS;
}
