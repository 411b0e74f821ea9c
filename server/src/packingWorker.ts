// The entry point of the threads that take large courses off the event loop.
export { packBackup, packSnapshot } from './backups/packing';
