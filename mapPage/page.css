/* The app sets the colour variables from its theme. */
html,
body,
#map {
  height: 100%;
  margin: 0;
}

#map {
  background: var(--water);
  font:
    12px/16px system-ui,
    sans-serif;
}

#map .leaflet-control-attribution {
  padding: 1px 12px 1px 6px;
  border-top-left-radius: 8px;
  background: var(--surface);
  color: var(--label);
}

#map .leaflet-control-scale-line {
  border-color: var(--label);
  border-width: 0 0 2px;
  padding-inline: 0;
  background: none;
  color: var(--label);
  text-shadow: 0 0 3px var(--land);
}

#map .leaflet-control-scale {
  min-width: 48px;
  margin: 0 0 8px 10px;
}

.pin {
  position: absolute;
  box-sizing: border-box;
  border: 2px solid var(--surface);
  transform: translate(-50%, -50%);
}

.pin-hospital {
  width: 28px;
  height: 28px;
  border-radius: 9px;
  background: var(--hospital);
  color: var(--surface);
  font:
    800 15px/24px system-ui,
    sans-serif;
  text-align: center;
}

.pin-hospital::before {
  content: 'H';
}

.pin-technician {
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: var(--technician);
  box-shadow: 0 0 0 2px var(--technician);
}

.pin-label {
  position: absolute;
  left: 50%;
  max-width: 60vw;
  padding: 3px 8px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--text);
  color: var(--surface);
  font:
    700 12px/16px system-ui,
    sans-serif;
  text-overflow: ellipsis;
  white-space: nowrap;
  transform: translateX(-50%);
}

.pin-label.above {
  bottom: calc(100% + 7px);
}

.pin-label.below {
  top: calc(100% + 7px);
}
