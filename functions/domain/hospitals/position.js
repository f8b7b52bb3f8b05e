const MAX_POSITION_LENGTH = 100;

const AXES = {
  lat: { maxDegrees: 90, hemispheres: ['N', 'S'] },
  lng: { maxDegrees: 180, hemispheres: ['E', 'W'] },
};

const NUMBER = String.raw`(\d+(?:[.,]\d+)?(?:E[+-]\d+)?)`;
const SIGNED_NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const COORDINATE_PATTERN = new RegExp(
  `^([NSEW+-])? ?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)? ?([NSEW])?$`,
);
const AXIS_LABEL_PATTERN = /^LAT(?:ITUDE)? ?[:=]?(.+?)(?:LONGITUDE|LONG|LNG|LON) ?[:=]?(.+)$/;
const WKT_POINT_PATTERN = /^POINT ?\( ?(\S+) (\S+?) ?\)$/;

// In order of precedence: a Google Maps place link has both its pin (!3d, !4d) and the viewport's centre (@).
const MAP_LINK_PATTERNS = [
  `!3d${SIGNED_NUMBER}!4d${SIGNED_NUMBER}`,
  `[?&]mlat=${SIGNED_NUMBER}&mlon=${SIGNED_NUMBER}`,
  `(?:[?&](?:q|query|ll|coordinate)=|/@|^geo:)${SIGNED_NUMBER}(?:,|%2C)(?:\\+|%20)?${SIGNED_NUMBER}`,
].map((source) => new RegExp(source, 'i'));

const normalizeSymbols = (text) =>
  text
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();

const parseDecimal = (text = '0') => Number(text.replace(',', '.'));

/**
 * Parses decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere letter. Returns null when
 * `text` is not a coordinate on `axis`.
 * @param {'lat'|'lng'} axis
 */
export const parseCoordinate = (text, axis) => {
  const match = COORDINATE_PATTERN.exec(normalizeSymbols(text));
  if (!match) return null;

  const [, prefix, degreesText, minutesText, secondsText, suffix] = match;
  const { maxDegrees, hemispheres } = AXES[axis];
  const direction = prefix ?? suffix ?? '+';
  if ((prefix && suffix) || !['+', '-', ...hemispheres].includes(direction)) return null;

  const [degrees, minutes, seconds] = [degreesText, minutesText, secondsText].map(parseDecimal);
  const magnitude = minutesText ? Number((degrees + minutes / 60 + seconds / 3600).toFixed(7)) : degrees;
  if (minutes >= 60 || seconds >= 60 || magnitude > maxDegrees) return null;
  return ['-', 'S', 'W'].includes(direction) ? -magnitude : magnitude;
};

const parseCoordinatePair = (latText, lngText) => {
  const position = { lat: parseCoordinate(latText, 'lat'), lng: parseCoordinate(lngText, 'lng') };
  return position.lat === null || position.lng === null ? null : position;
};

// A comma is either the separator or a decimal mark, so every split is tried and exactly one must be valid.
const parseSeparatedPair = (text) => {
  const isSingleDecimal = /^[+-]?\d+,\d+$/.test(text);
  if (isSingleDecimal) return null;

  const positions = [...text.matchAll(/ ?[,;/] ?| /g)]
    .map((match) => parseCoordinatePair(text.slice(0, match.index), text.slice(match.index + match[0].length)))
    .filter(Boolean);
  return positions.length === 1 ? positions[0] : null;
};

/**
 * Parses a latitude followed by a longitude, a map link that contains them, or a WKT point. Returns null when
 * `text` is not exactly one position on Earth.
 */
export const parsePosition = (text) => {
  const linkMatch = MAP_LINK_PATTERNS.map((pattern) => pattern.exec(text.trim())).find(Boolean);
  if (linkMatch) return parseCoordinatePair(linkMatch[1], linkMatch[2]);

  const normalizedText = normalizeSymbols(text);
  if (normalizedText.length > MAX_POSITION_LENGTH) return null;

  const pointMatch = WKT_POINT_PATTERN.exec(normalizedText);
  if (pointMatch) return parseCoordinatePair(pointMatch[2], pointMatch[1]);

  const pairText = normalizedText.replace(/^[([]|[)\]]$/g, '').replace(AXIS_LABEL_PATTERN, '$1 $2');
  return parseSeparatedPair(normalizeSymbols(pairText));
};
