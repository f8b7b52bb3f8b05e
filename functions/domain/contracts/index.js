import { acknowledgeContractEnd, deleteContract, saveContract } from './saveContract.js';

export * from './coverage.js';
export * from './rounds.js';
export * from './saveContract.js';

export const contractCommands = [saveContract, deleteContract, acknowledgeContractEnd];
