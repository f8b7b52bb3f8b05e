const LIGHT_TERRAIN = {
  water: '#bfdff5',
  land: '#eef2f6',
  park: '#d3ead9',
  campus: '#f8e1e1',
  building: '#dbe2ea',
  minorRoad: '#ffffff',
  majorRoad: '#c3cedb',
  highway: '#f2c879',
};

const DARK_TERRAIN = {
  water: '#0a1a2f',
  land: '#293446',
  park: '#24433d',
  campus: '#402f3b',
  building: '#323e52',
  minorRoad: '#3e4c62',
  majorRoad: '#566780',
  highway: '#8f7745',
};

/** Returns every colour that the map page draws with. */
export const getMapColors = ({ isDark, colors }) => ({
  ...(isDark ? DARK_TERRAIN : LIGHT_TERRAIN),
  boundary: colors.textQuiet,
  label: colors.textSecondary,
  text: colors.text,
  surface: colors.surface,
  hospital: colors.danger,
  technician: colors.primary,
});
