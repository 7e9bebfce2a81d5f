import assert from 'node:assert/strict';

import { OBJECT_FORMATS } from './objectFormats';
import { deleteObject, patchObject, saveObject } from '../../../src/database/collections/objects';

const getNote = (text) => /note-\w{8}/.exec(text)[0];

/**
 * Edits events, tasks and contacts on both sides, and moves events between calendars. Each edit writes a unique
 * note, which may disappear only through an edit or a deletion that is based on that version.
 */
export function createObjectWorkload({ random, recordEvent, server, device: { storage } }) {
  const { collectionStore } = server;
  const collections = collectionStore.collections.map(({ id: remoteId, kinds: [kind] }) => {
    const [{ id }] = storage.queryRows('SELECT id FROM collections WHERE remote_id = ?', remoteId);
    return { id, remoteId, kind };
  });
  const requiredNotes = new Set();
  const notesRemovedByUser = new Set();
  const drawId = () => random.drawBytes(4).toString('hex');
  const createText = (kind) => OBJECT_FORMATS[kind].createText(drawId(), `note-${drawId()}`);
  const replaceNote = (kind, text) => OBJECT_FORMATS[kind].replaceNotes(text, `note-${drawId()}`);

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

  function writeServerObject(remoteId, { name, text: previousText }, text) {
    collectionStore.setObject(remoteId, name, text);
    recordChange(previousText, text);
  }

  function changeServerObject(changeText) {
    const { remoteId, kind } = random.pickItem(collections);
    const object = random.pickItem(collectionStore.listObjects(remoteId));
    if (object) writeServerObject(remoteId, object, changeText(kind, object.text));
  }

  function addServerObject({ remoteId, kind }) {
    const name = `${drawId()}.${OBJECT_FORMATS[kind].extension}`;
    writeServerObject(remoteId, { name, text: null }, createText(kind));
  }

  collections.forEach(addServerObject);

  return {
    notifyChange: () => server.mailStores[0].notifyChange('collections'),
    userActions: {
      async createObject({ database }) {
        const { id: collectionId, kind } = random.pickItem(collections);
        const text = createText(kind);
        await database.write((connection) => saveObject(connection, { kind, collectionId, text }));
        recordUserChange(null, text);
      },
      async editObject({ database }) {
        const object = random.pickItem(await database.read(listObjects));
        if (!object) return;
        const destination = random.pickItem(collections.filter(({ kind }) => kind === object.kind));
        let change;
        function patchText(text) {
          change = { previousText: text, text: replaceNote(object.kind, text) };
          return change.text;
        }
        await database.write((connection) => patchObject(connection, object, patchText, destination.id));
        recordUserChange(change.previousText, change.text);
      },
      async deleteObject({ database }) {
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
      createServerObject: () => addServerObject(random.pickItem(collections)),
      editServerObject: () => changeServerObject(replaceNote),
      deleteServerObject: () => changeServerObject(() => null),
    },

    async checkOutcome({ database }) {
      const objects = await database.read(listObjects);
      const serverTexts = collections.flatMap(({ id, remoteId }) =>
        collectionStore.listTexts(remoteId).map((text) => `${id} ${text}`),
      );
      const deviceNotes = objects.map(({ text }) => getNote(text));
      const syncedTexts = objects
        .filter(({ isConflict }) => !isConflict)
        .map(({ collectionId, text }) => `${collectionId} ${text}`);
      const lostNotes = [...requiredNotes].filter((note) => !deviceNotes.includes(note));
      const obsoleteNotes = serverTexts.map(getNote).filter((note) => notesRemovedByUser.has(note));
      assert.deepEqual({ lostNotes, obsoleteNotes }, { lostNotes: [], obsoleteNotes: [] });
      assert.deepEqual(syncedTexts.sort(), serverTexts.sort());
    },
  };
}
