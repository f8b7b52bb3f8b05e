import { normalizeText } from '../common/text.js';

/** Returns the form of a header that is compared, so "Serial No." and "serial_no" are equal. */
export const getHeaderKey = (header) => normalizeText(header).replace(/[\s_.,:;#*°º'"/()[\]\u200B-]/g, '');

// Comma-separated, most specific first. A field's own label always matches too.
const ALIASES_BY_FIELD = {
  name: `hospital name, facility name, site name, customer name, clinic name, name, hospital, facility, site, customer,
    client, clinic, account name, account, institution, organization, organisation, raison sociale, nom, établissement,
    hôpital, nombre, nome, krankenhaus, klinik`,
  address: `full address, street address, address line 1, address 1, street, hospital address, addr, adresse complète,
    adresse, dirección, endereço, morada, anschrift, straße, strasse, indirizzo, location`,
  city: 'city, town, suburb, locality, cp ville, ville, commune, ciudad, cidade, stadt, ort, città',
  state: 'state, province, provincia, estado, bundesland',
  postcode: 'postal code, zip, zip code, pin code, code postal, código postal, cep, plz',
  regionName: 'region name, service region, territory, service area, zone, area, região, regione',
  lat: 'lat, gps lat, gps latitude, latitud, breitengrad, y',
  lng: 'lng, lon, long, gps lng, gps lon, gps long, gps longitude, longitud, längengrad, x',
  position: `coordinates, coords, lat lng, lat lon, lat long, latitude longitude, gps, gps coordinates, geolocation,
    wgs84, coordonnées, coordenadas, koordinaten`,
  contactName: 'contact, contact person, primary contact, contacto, contato, ansprechpartner',
  contactPhone: `phone, phone number, phone no, telephone, telephone number, tel, tel no, contact number, mobile,
    num tel, teléfono, telefone, telefon`,
  hospital: `hospital name, facility, facility name, site, site name, customer, customer name, client, clinic, account,
    établissement, hôpital, cliente, krankenhaus, klinik`,
  hospitalAddress: 'site address, facility address, customer address, address',
  manufacturer: `manufacturer name, make, brand, mfr, mfg, oem, maker, fabricant, marque, fabricante, marca, hersteller,
    vendor`,
  modelName: 'model name, model number, model no, modèle, modelo, modell, modello',
  kind: 'kind, device type, equipment type, type, category, device, equipment, equipment name, tipo',
  serial: `serial, serial no, serial nr, serial num, sn, numéro de série, n de série, número de serie, série,
    seriennummer`,
  location: 'ward, room, ward room, location, department, dept, unit, service, salle, sala, ubicación, station',
  assetTag: 'asset number, asset no, asset id, tag, tag number, inventory number, inventory no, control number',
  udi: 'udi di, unique device identifier',
  installedAt: `installed at, installed, date installed, install date, installed date, installation date,
    date of installation, installation, commissioned, commissioning date, in service date, date d'installation,
    mise en service, fecha de instalación, data de instalação, inbetriebnahme`,
  warrantyEnd: `warranty ends, warranty end date, warranty until, warranty expiry, warranty expiry date,
    warranty expires, warranty expiration, warranty expiration date, end of warranty, warranty, fin de garantie,
    fin de garantía, fim da garantia, garantie bis`,
};

/** Returns the header keys that identify the column of `field`, in order of precedence. */
export const getFieldHeaderKeys = (field) =>
  [field.label, ...(ALIASES_BY_FIELD[field.name]?.split(',') ?? [])].map(getHeaderKey);
