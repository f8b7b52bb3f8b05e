// The page inside the map's WebView. scripts/buildMap.mjs bundles it into one HTML asset.
import { control, layerGroup, map as createMap } from 'leaflet';
import pLimit from 'p-limit';
import { leafletLayer } from 'protomaps-leaflet';
import { connectToApp, sendMessage } from './bridge';
import { measureLayout } from './labelPlacement';
import { drawPins } from './pins';
import { createLabelRules, createPaintRules } from './tileStyle';
import { chooseViewport, streetPack, unwrapPosition, worldPack } from './viewport';
import 'leaflet/dist/leaflet.css';
import './page.css';

const WORLD_ATTRIBUTION = 'Natural Earth · © GeoNames';
const STREET_ATTRIBUTION = '© OpenStreetMap contributors';
// Leaves room for a pin's label, and for the attribution below it.
const FIT_OPTIONS = { paddingTopLeft: [28, 48], paddingBottomRight: [28, 62], animate: false };

const map = createMap('map', {
  center: [0, 0],
  zoom: 0,
  zoomControl: false,
  keyboard: false,
  fadeAnimation: false,
  trackResize: false,
});
map.attributionControl.setPrefix(false);
const tileGroup = layerGroup().addTo(map);
const runExclusive = pLimit(1);
let tileStyleKey = null;
let scaleControl = null;
let currentScene = null;

const createTileLayer = async (pack, options) =>
  leafletLayer({ url: pack, maxDataZoom: (await pack.getHeader()).maxZoom, attribution: '', ...options });

const createTileLayers = (showsStreets, colors) => {
  const paintRules = createPaintRules(colors);
  const labelRules = createLabelRules(colors);
  if (!showsStreets) return [createTileLayer(worldPack, { paintRules, labelRules, attribution: WORLD_ATTRIBUTION })];
  // The overview stays underneath, so that land beyond the street pack's edge is not drawn as water.
  return [
    createTileLayer(worldPack, { paintRules }),
    createTileLayer(streetPack, { paintRules, labelRules, attribution: STREET_ATTRIBUTION }),
  ];
};

const updateTileLayers = async (showsStreets, colors) => {
  const styleKey = JSON.stringify([showsStreets, colors]);
  if (styleKey === tileStyleKey) return;
  tileStyleKey = styleKey;

  const layers = await Promise.all(createTileLayers(showsStreets, colors));
  layers.at(-1).once('load', () => sendMessage({ type: 'rendered' }));
  tileGroup.clearLayers();
  layers.forEach((layer) => tileGroup.addLayer(layer));
};

const redrawLabels = (layer) => {
  layer.clearLayout();
  layer.rerenderTiles();
};

const drawScene = async (scene) => {
  map.invalidateSize({ pan: false });
  // A frame that is hidden or not laid out yet has no size to fit. The resize observer draws the scene later.
  if (!scene || map.getSize().x === 0 || map.getSize().y === 0) return;

  const { colors, usesMiles } = scene;
  for (const [name, color] of Object.entries(colors)) document.body.style.setProperty(`--${name}`, color);
  const { showsStreets, bounds, maxZoom } = await chooseViewport(scene);
  map.fitBounds(bounds, { ...FIT_OPTIONS, maxZoom });
  drawPins(map, scene);
  scaleControl ??= control.scale({ metric: !usesMiles, imperial: usesMiles, maxWidth: 70 }).addTo(map);
  await updateTileLayers(showsStreets, colors);
  if (measureLayout(map)) tileGroup.eachLayer(redrawLabels);
};

const sendError = (error) => sendMessage({ type: 'error', description: String(error) });

const redraw = () => runExclusive(drawScene, currentScene).catch(sendError);

window.addEventListener('error', (event) => sendError(event.message));
window.addEventListener('unhandledrejection', (event) => sendError(event.reason));
new ResizeObserver(redraw).observe(map.getContainer());
connectToApp((scene) => {
  currentScene = { ...scene, technician: scene.technician && unwrapPosition(scene.technician, scene.hospital) };
  redraw();
});
