import { html } from '../../utils/html';

const WIDTH = 540;
const PLOT = { left: 28, top: 8, width: 500, height: 110 };
const BASELINE = PLOT.top + PLOT.height;
const MAX_LABEL_COUNT = 8;
const MAX_GRID_INTERVAL_COUNT = 5;

const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', timeZone: 'UTC' });
const monthFormat = new Intl.DateTimeFormat(undefined, { month: 'short', year: 'numeric', timeZone: 'UTC' });

// Returns the smallest of 1, 2, 5, 10, 20… that covers `maxCount` in few enough intervals.
const getGridStep = (maxCount) => {
  const minStep = Math.max(1, maxCount / MAX_GRID_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return [1, 2, 5, 10].map((factor) => factor * magnitude).find((step) => step >= minStep);
};

/** Renders a report's trend as paired bars. Opened bars are hollow, so that the chart also reads in greyscale. */
export const renderTrendChart = ({ unit, buckets }, colors) => {
  const maxCount = Math.max(1, ...buckets.flatMap(({ openedCount, resolvedCount }) => [openedCount, resolvedCount]));
  const gridStep = getGridStep(maxCount);
  const intervalCount = Math.ceil(maxCount / gridStep);
  const getY = (count) => BASELINE - (PLOT.height * count) / (intervalCount * gridStep);
  const bucketWidth = PLOT.width / buckets.length;
  const barWidth = Math.min(20, 0.34 * bucketWidth);
  const labelInterval = Math.ceil(buckets.length / MAX_LABEL_COUNT);
  const labelFormat = unit === 'month' ? monthFormat : dayFormat;

  const renderBox = (x, y, width, height, fill) =>
    html`<rect
      x="${x}"
      y="${y}"
      width="${width}"
      height="${height}"
      fill="${fill}"
      stroke="${colors.primary}"
      stroke-width="0.8"
    />`;
  const renderBar = (x, count, fill) => renderBox(x, getY(count), barWidth, BASELINE - getY(count), fill);
  const renderText = (x, y, anchor, text) => html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;

  const gridLines = Array.from({ length: intervalCount + 1 }, (_, index) => index * gridStep).map((count) => [
    html`<path d="M${PLOT.left} ${getY(count)}h${PLOT.width}" stroke="${colors.border}" />`,
    renderText(PLOT.left - 5, getY(count) + 3, 'end', count),
  ]);
  const bars = buckets.map(({ date, openedCount, resolvedCount }, index) => {
    const center = PLOT.left + (index + 0.5) * bucketWidth;
    return [
      renderBar(center - barWidth, openedCount, colors.surface),
      renderBar(center, resolvedCount, colors.primary),
      index % labelInterval === 0 && renderText(center, BASELINE + 12, 'middle', labelFormat.format(new Date(date))),
    ];
  });
  const legend = Object.entries({ Opened: colors.surface, Resolved: colors.primary }).map(([label, fill], index) => [
    renderBox(PLOT.left + 60 * index, BASELINE + 21, 7, 7, fill),
    renderText(PLOT.left + 60 * index + 11, BASELINE + 27.5, 'start', label),
  ]);

  return html`<svg viewBox="0 0 ${WIDTH} ${BASELINE + 30}" width="100%" font-size="8" fill="${colors.textSecondary}">
    ${gridLines}${bars}${legend}
  </svg>`;
};
