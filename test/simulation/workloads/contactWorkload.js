import assert from 'node:assert/strict';

import { deleteObject, patchObject, saveObject } from '../../../src/database/collections/objects';
import { buildNamedVCard } from '../../objectTexts';

const REMOTE_ID = 'contacts';
const NOTE_PATTERN = /NOTE:\w+/;

const getNote = (text) => NOTE_PATTERN.exec(text)[0];

/**
 * Edits contacts on both sides; events and tasks share their sync code. Each edit writes a unique note, which
 * may disappear only through an edit or a deletion that is based on that version.
 */
export function createContactWorkload({ random, recordEvent, server: { collectionStore }, collectionId }) {
  const requiredNotes = new Set();
  const notesRemovedByUser = new Set();
  const drawId = () => random.drawBytes(4).toString('hex');
  const buildContact = () => buildNamedVCard(drawId(), [`NOTE:${drawId()}`]);
  const replaceNote = (text) => text.replace(NOTE_PATTERN, `NOTE:${drawId()}`);

  /** A null text stands for a missing object. */
  function recordChange(previousText, text) {
    recordEvent('note', [previousText && getNote(previousText), text && getNote(text)]);
    if (previousText) requiredNotes.delete(getNote(previousText));
    if (text) requiredNotes.add(getNote(text));
  }

  function recordUserChange(previousText, text) {
    recordChange(previousText, text);
    if (previousText) notesRemovedByUser.add(getNote(previousText));
    if (text) notesRemovedByUser.delete(getNote(text));
  }

  const listObjects = (connection) =>
    connection.getAll('SELECT id, collection_id, kind, text, is_conflict FROM collection_objects');

  function changeServerObject(createText) {
    const object = random.pickItem(collectionStore.listObjects(REMOTE_ID));
    if (object) writeServerObject(object, createText(object.text));
  }

  function writeServerObject({ name, text: previousText }, text) {
    collectionStore.setObject(REMOTE_ID, name, text);
    recordChange(previousText, text);
  }

  const createServerContact = () =>
    writeServerObject({ name: `${drawId()}.vcf`, text: null }, buildContact());
  createServerContact();
  createServerContact();

  return {
    scope: 'collections',
    userActions: {
      async createContact({ database }) {
        const text = buildContact();
        await database.write((connection) => saveObject(connection, { kind: 'contact', collectionId, text }));
        recordUserChange(null, text);
      },
      async editContact({ database }) {
        const object = random.pickItem(await database.read(listObjects));
        if (!object) return;
        let change;
        await database.write((connection) =>
          patchObject(connection, object, (text) => {
            change = { previousText: text, text: replaceNote(text) };
            return change.text;
          }),
        );
        recordUserChange(change.previousText, change.text);
      },
      async deleteContact({ database }) {
        const object = await database.write(async (connection) =>
          deleteObject(connection, random.pickItem(await listObjects(connection))?.id),
        );
        if (!object) return;
        recordUserChange(object.text, null);
        if (random.drawBoolean()) return;
        await random.waitUpTo(8000);
        await database.write((connection) => saveObject(connection, object));
        recordUserChange(null, object.text);
      },
    },
    remoteActions: {
      createServerContact,
      editServerContact: () => changeServerObject(replaceNote),
      deleteServerContact: () => changeServerObject(() => null),
    },

    async checkOutcome({ database }) {
      const objects = await database.read(listObjects);
      const serverTexts = collectionStore.listTexts(REMOTE_ID);
      const deviceNotes = objects.map(({ text }) => getNote(text));
      const syncedTexts = objects.filter(({ isConflict }) => !isConflict).map(({ text }) => text);
      const lostNotes = [...requiredNotes].filter((note) => !deviceNotes.includes(note));
      const obsoleteNotes = serverTexts.map(getNote).filter((note) => notesRemovedByUser.has(note));
      assert.deepEqual({ lostNotes, obsoleteNotes }, { lostNotes: [], obsoleteNotes: [] });
      assert.deepEqual(syncedTexts.sort(), serverTexts.sort());
    },
  };
}
