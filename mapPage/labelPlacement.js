// Tile labels are painted on canvas, unaware of the pins and controls above them. These symbolizers keep them legible.
// Every coordinate is a world pixel at the current zoom, as in protomaps-leaflet's own layout.
import { bounds as createBounds } from 'leaflet';

const PIN_NAME_RADIUS = 24;

let layout = null;

const measureElements = (map, selector) => {
  const origin = map.getPixelBounds().min;
  return [...document.querySelectorAll(selector)]
    .map((element) => element.getBoundingClientRect())
    .map(({ left, top, right, bottom }) => createBounds(origin.add([left, top]), origin.add([right, bottom])));
};

/** Records the viewport and what covers it. Returns true if that has changed, so that labels need placing again. */
export const measureLayout = (map) => {
  const previousLayout = layout;
  layout = {
    viewport: map.getPixelBounds(),
    pins: measureElements(map, '.pin'),
    obstacles: measureElements(map, '.pin, .pin-label, .leaflet-control'),
  };
  return JSON.stringify(layout) !== JSON.stringify(previousLayout);
};

const isBoxVisible = ({ minX, minY, maxX, maxY }) => {
  const box = createBounds([minX, minY], [maxX, maxY]);
  return layout.viewport.contains(box) && !layout.obstacles.some((obstacle) => obstacle.overlaps(box));
};

/** Returns a symbolizer that uses the first of `symbolizers` whose label is neither clipped, covered nor colliding. */
export const placeFirstVisible = (...symbolizers) => ({
  place: (context, geometry, feature) => {
    if (!layout.viewport.intersects(createBounds(geometry.flat()))) return undefined;
    for (const symbolizer of symbolizers) {
      const labels = (symbolizer.place(context, geometry, feature) ?? []).filter(
        (label) => label.bboxes.every(isBoxVisible) && !context.index.labelCollides(label, context.order),
      );
      if (labels.length > 0) return labels;
    }
    return undefined;
  },
});

/** Returns a symbolizer that labels only a point that a pin covers, anchored at the centre of that pin. */
export const placeAtCoveringPin = (symbolizer) => ({
  place: (context, [[point]], feature) => {
    const pin = layout.pins.find((candidate) => candidate.pad(0.2).contains([point.x, point.y]));
    if (!pin) return undefined;
    // The anchor must be protomaps-leaflet's Point class, not Leaflet's.
    const anchor = Object.assign(point.clone(), pin.getCenter());
    const labels = symbolizer.place(context, [[anchor]], feature);
    // One name per pin, since a second would read as lying on that side of the first.
    return labels?.map((label) => ({ ...label, deduplicationKey: 'pin', deduplicationDistance: PIN_NAME_RADIUS }));
  },
});
