import { CRS, latLng, latLngBounds, Util } from 'leaflet';
import { PMTiles } from 'pmtiles';
import { PmtilesSource, TileCache } from 'protomaps-leaflet';
import { createPackSource } from './bridge';

const TILE_SIZE = 256;
// Beyond zoom 10, the overview's coastline is visibly wrong.
const MAX_WORLD_ZOOM = 10;
const MAX_STREET_ZOOM = 15;

export const worldPack = new PMTiles(createPackSource('world'));
export const streetPack = new PMTiles(createPackSource('streets'));
const worldTiles = new TileCache(new PmtilesSource(worldPack, false), TILE_SIZE);

const findNearestTown = async (position) => {
  const { maxZoom } = await worldPack.getHeader();
  const tile = CRS.EPSG3857.latLngToPoint(latLng(position), maxZoom).divideBy(TILE_SIZE).floor();
  const wrapIndex = (index) => Util.wrapNum(index, [0, 2 ** maxZoom]);
  const layers = await worldTiles.get({ z: maxZoom, x: wrapIndex(tile.x), y: wrapIndex(tile.y) });
  return (layers.get('places') ?? [])
    .map(({ geom: [[offset]] }) => CRS.EPSG3857.pointToLatLng(tile.multiplyBy(TILE_SIZE).add(offset), maxZoom))
    .sort((first, second) => first.distanceTo(position) - second.distanceTo(position))[0];
};

const isInsideStreetPack = async (bounds) => {
  const { minLat, minLon, maxLat, maxLon } = await streetPack.getHeader();
  return latLngBounds([minLat, minLon], [maxLat, maxLon]).contains(bounds);
};

/** Returns `position` with its longitude within 180° of `origin`'s, so that a trip can cross the antimeridian. */
export const unwrapPosition = (position, origin) => ({
  lat: position.lat,
  lng: Util.wrapNum(position.lng, [origin.lng - 180, origin.lng + 180]),
});

/**
 * Resolves to `{ showsStreets, bounds, maxZoom }`. Streets are shown when their pack covers every pin. The overview
 * has no roads, so its bounds also take in the town nearest to each pin.
 */
export const chooseViewport = async ({ hospital, technician, hasStreetPack }) => {
  const pins = [hospital, technician].filter(Boolean);
  if (hasStreetPack && (await isInsideStreetPack(latLngBounds(pins)))) {
    return { showsStreets: true, bounds: latLngBounds(pins), maxZoom: MAX_STREET_ZOOM };
  }
  const towns = await Promise.all(pins.map(findNearestTown));
  return { showsStreets: false, bounds: latLngBounds([...pins, ...towns.filter(Boolean)]), maxZoom: MAX_WORLD_ZOOM };
};
