const POSITION_PATTERN = /^\(?\s*([+-]?\d+(?:\.\d+)?)\s*[,;\s]\s*([+-]?\d+(?:\.\d+)?)\s*\)?$/;

/** Parses "lat, lng" in decimal degrees. Returns null when `text` is not a position on Earth. */
export const parsePosition = (text) => {
  const match = POSITION_PATTERN.exec(text.trim().replace(/−/g, '-'));
  if (!match) return null;
  const position = { lat: Number(match[1]), lng: Number(match[2]) };
  return Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180 ? position : null;
};
