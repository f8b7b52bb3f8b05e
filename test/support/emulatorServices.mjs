import { createEmulatorServices } from '../../dev/functions/emulatorServices.mjs';
import { environment } from './environment.mjs';

export const emulatorServices = createEmulatorServices(environment);
