// Rules for the Protomaps basemap schema, version 4. The world overview uses a subset of the same layers.
import {
  CenteredTextSymbolizer,
  CircleSymbolizer,
  exp,
  GeomType,
  GroupSymbolizer,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  OffsetTextSymbolizer,
  Padding,
  PolygonSymbolizer,
  TextPlacements,
} from 'protomaps-leaflet';
import { placeAtCoveringPin, placeFirstVisible } from './labelPlacement';

const PARK_KINDS = ['park', 'national_park', 'nature_reserve', 'forest', 'wood', 'golf_course', 'cemetery'];
const CITY_POPULATION = 200_000;
const PIN_LABEL_GAP = 17;
const DOT_LABEL_GAP = 5;
const LABEL_SIDES = [
  { placement: TextPlacements.E, x: 1, y: 0 },
  { placement: TextPlacements.W, x: -1, y: 0 },
  { placement: TextPlacements.N, x: 0, y: -1 },
  { placement: TextPlacements.S, x: 0, y: 1 },
];

const getFont = (weight, size) => `${weight} ${size}px system-ui, sans-serif`;

const createKindFilter = (kinds) => (zoom, feature) => kinds.includes(feature.props.kind);

const createFillRule = (dataLayer, fill, filter) => ({
  dataLayer,
  filter,
  symbolizer: new PolygonSymbolizer({ fill }),
});

const createRoadRule = (kind, color, widthsByZoom) => {
  const widthStops = Object.entries(widthsByZoom).map(([zoom, width]) => [Number(zoom), width]);
  return {
    dataLayer: 'roads',
    filter: createKindFilter([kind]),
    symbolizer: new LineSymbolizer({ color, width: exp(1.4, widthStops), lineCap: 'round', lineJoin: 'round' }),
  };
};

export const createPaintRules = (colors) => [
  createFillRule('earth', colors.land),
  createFillRule('landuse', colors.park, createKindFilter(PARK_KINDS)),
  createFillRule('landuse', colors.campus, createKindFilter(['hospital'])),
  createFillRule('water', colors.water, (zoom, feature) => feature.geomType === GeomType.Polygon),
  createFillRule('buildings', colors.building),
  createRoadRule('minor_road', colors.minorRoad, { 12: 0.5, 15: 3.5 }),
  createRoadRule('major_road', colors.majorRoad, { 9: 0.5, 12: 1.2, 15: 5 }),
  createRoadRule('highway', colors.highway, { 6: 1, 12: 2.5, 15: 6 }),
  {
    dataLayer: 'boundaries',
    filter: createKindFilter(['country']),
    symbolizer: new LineSymbolizer({ color: colors.boundary, width: 1 }),
  },
];

const createTownSymbolizer = (text) => {
  const font = (zoom, feature) => (feature.props.population >= CITY_POPULATION ? getFont(700, 13) : text.font);
  const createName = ({ placement, x, y }, gap) =>
    new OffsetTextSymbolizer({ ...text, font, offsetX: x * gap, offsetY: y * gap, placements: [placement] });
  const dot = new CircleSymbolizer({ radius: 2, fill: text.fill });
  return placeFirstVisible(
    ...LABEL_SIDES.map((side) => placeAtCoveringPin(createName(side, PIN_LABEL_GAP))),
    ...LABEL_SIDES.map((side) => new Padding(4, new GroupSymbolizer([dot, createName(side, DOT_LABEL_GAP)]))),
  );
};

/** Earlier rules win where labels collide. */
export const createLabelRules = (colors) => {
  const text = {
    labelProps: ['name'],
    fill: colors.label,
    stroke: colors.land,
    width: 2,
    font: getFont(400, 12),
    maxLineChars: 30,
  };
  const roadLabel = placeFirstVisible(
    new LineLabelSymbolizer({ ...text, width: 3, position: LineLabelPlacement.Center, repeatDistance: 100 }),
  );

  return [
    {
      dataLayer: 'places',
      maxzoom: 11,
      filter: createKindFilter(['locality']),
      sort: (first, second) => (second.population ?? 0) - (first.population ?? 0),
      symbolizer: createTownSymbolizer(text),
    },
    { dataLayer: 'roads', minzoom: 12, filter: createKindFilter(['highway', 'major_road']), symbolizer: roadLabel },
    {
      dataLayer: 'places',
      minzoom: 12,
      filter: createKindFilter(['locality', 'macrohood', 'neighbourhood']),
      sort: (first, second) => first.min_zoom - second.min_zoom,
      symbolizer: placeFirstVisible(new Padding(3, new CenteredTextSymbolizer({ ...text, font: getFont(700, 12) }))),
    },
    { dataLayer: 'roads', minzoom: 15, filter: createKindFilter(['minor_road']), symbolizer: roadLabel },
  ];
};
