import { setUploadState } from './setUploadState.js';

export * from './attachment.js';
export * from './setUploadState.js';

export const attachmentCommands = [setUploadState];
