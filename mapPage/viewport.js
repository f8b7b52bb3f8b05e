import { CRS, latLng, latLngBounds } from 'leaflet';
import { PMTiles } from 'pmtiles';
import { PmtilesSource, TileCache } from 'protomaps-leaflet';
import { createPackSource } from './bridge';

const TILE_SIZE = 256;
const NEARBY_TOWN_COUNT = 2;
// Beyond zoom 10, the overview's coastline is visibly wrong.
const MAX_WORLD_ZOOM = 10;
const MAX_STREET_ZOOM = 15;

export const worldPack = new PMTiles(createPackSource('world'));
export const streetPack = new PMTiles(createPackSource('streets'));
const worldTiles = new TileCache(new PmtilesSource(worldPack, false), TILE_SIZE);

const findNearbyTowns = async (position) => {
  const { maxZoom } = await worldPack.getHeader();
  const tile = CRS.EPSG3857.latLngToPoint(latLng(position), maxZoom).divideBy(TILE_SIZE).floor();
  const layers = await worldTiles.get({ z: maxZoom, x: tile.x, y: tile.y });
  return (layers.get('places') ?? [])
    .map(({ geom: [[offset]] }) => CRS.EPSG3857.pointToLatLng(tile.multiplyBy(TILE_SIZE).add(offset), maxZoom))
    .map((town) => ({ town, distance: town.distanceTo(position) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, NEARBY_TOWN_COUNT)
    .map(({ town }) => town);
};

const isInsideStreetPack = async (bounds) => {
  const { minLat, minLon, maxLat, maxLon } = await streetPack.getHeader();
  return latLngBounds([minLat, minLon], [maxLat, maxLon]).contains(bounds);
};

/**
 * Resolves to `{ showsStreets, bounds, maxZoom }`. Streets are shown when their pack covers every pin. The overview
 * has no roads, so its bounds also take in the towns nearest to each pin.
 */
export const chooseViewport = async ({ hospital, technician, hasStreetPack }) => {
  const pins = [hospital, technician].filter(Boolean);
  if (hasStreetPack && (await isInsideStreetPack(latLngBounds(pins)))) {
    return { showsStreets: true, bounds: latLngBounds(pins), maxZoom: MAX_STREET_ZOOM };
  }
  const towns = await Promise.all(pins.map(findNearbyTowns));
  return { showsStreets: false, bounds: latLngBounds([...pins, ...towns.flat()]), maxZoom: MAX_WORLD_ZOOM };
};
