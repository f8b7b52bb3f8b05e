import { divIcon, DomUtil, layerGroup, marker, polyline } from 'leaflet';

const EDGE_MARGIN = 6;

// Leaflet parses a string as HTML, so a name is set as the text of an element instead.
const createPin = (position, { kind, name, isLabelAbove }) => {
  const pin = DomUtil.create('div', `pin pin-${kind}`);
  const label = DomUtil.create('span', `pin-label ${isLabelAbove ? 'above' : 'below'}`, pin);
  label.textContent = name;
  return marker(position, { icon: divIcon({ html: pin, className: '', iconSize: [0, 0] }), keyboard: false });
};

const keepInsideMap = (label, mapWidth) => {
  const { left, right } = label.getBoundingClientRect();
  const shift = Math.max(0, EDGE_MARGIN - left) - Math.max(0, right - (mapWidth - EDGE_MARGIN));
  label.style.marginLeft = `${shift}px`;
};

const pinGroup = layerGroup();

/** Replaces the pins on `map`. Each label goes on the side that faces away from the other pin. */
export const drawPins = (map, { hospital, technician, colors }) => {
  const isHospitalNorth = !technician || hospital.lat >= technician.lat;
  pinGroup.clearLayers().addTo(map);
  createPin(hospital, { kind: 'hospital', name: hospital.name, isLabelAbove: isHospitalNorth }).addTo(pinGroup);
  if (technician) {
    polyline([technician, hospital], { color: colors.technician, weight: 3, dashArray: '1 7' }).addTo(pinGroup);
    createPin(technician, { kind: 'technician', name: 'You', isLabelAbove: !isHospitalNorth }).addTo(pinGroup);
  }
  document.querySelectorAll('.pin-label').forEach((label) => keepInsideMap(label, map.getSize().x));
};
