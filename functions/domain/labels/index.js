export const LABEL_LINK_PREFIX = 'mendward://label/';
