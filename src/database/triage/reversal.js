import { restoreSettings } from './conversationSettings';
import { enqueueOperations } from '../messageStates';

/**
 * @typedef {object} Reversal What Undo needs to reverse an action, whether or not it has reached the server.
 * @property {object[]} operations The inverse operations.
 * @property {object[]} [settings] A result of `captureSettings`.
 */

/** @param {Reversal} reversal */
export async function applyReversal(connection, { operations, settings = [] }) {
  await enqueueOperations(connection, operations);
  await restoreSettings(connection, settings);
}
