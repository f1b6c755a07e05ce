export interface Coordinates {
  lat: number;
  lng: number;
}

const DEGREES = String.raw`([-+]?\d{1,3}(?:\.\d+)?) ?°? ?`;
const PAIR = new RegExp(
  String.raw`^\(?${DEGREES}([NS])?(?: ?[,;] ?| )${DEGREES}([EW])?\)?$`,
  'i',
);

/** Reads a place as map apps copy it: "52.3622, 4.8838", "52,3622; 4,8838" or "33.86° S, 151.21° E". */
export function parseCoordinates(text: string): Coordinates | null {
  const typed = text.trim().replace(/\s+/g, ' ').replaceAll('−', '-');
  const withPoints = typed.includes('.')
    ? typed
    : typed.replace(/(\d),(\d)/g, '$1.$2');
  const [, latitude, northOrSouth, longitude, eastOrWest] =
    PAIR.exec(withPoints) ?? [];

  const lat =
    northOrSouth?.toUpperCase() === 'S'
      ? -Math.abs(Number(latitude))
      : Number(latitude);
  const lng =
    eastOrWest?.toUpperCase() === 'W'
      ? -Math.abs(Number(longitude))
      : Number(longitude);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {lat, lng} : null;
}
