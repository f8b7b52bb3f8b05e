import { parseGs1 } from './gs1.js';
import { parseHibcc } from './hibcc.js';

/**
 * A unique device identifier. `deviceId` names a model, and `serial` one unit; at least one is present.
 * @typedef {{ deviceId: string|null, serial: string|null }} Udi
 */

/**
 * Parses a GS1 or HIBCC UDI. Returns null for any other text.
 * @returns {Udi|null}
 */
export const parseUdi = (code) => parseHibcc(code) ?? parseGs1(code);
