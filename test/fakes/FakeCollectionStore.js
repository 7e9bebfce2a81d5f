import { ApiError } from '../../src/api/ApiError';

export const COLLECTION_METHODS = [
  'listCollections',
  'createCollection',
  'updateCollection',
  'deleteCollection',
  'syncCollection',
  'fetchObjects',
  'putObject',
  'deleteObject',
];

function buildCollection(id, name, kind) {
  return { id, name, kinds: [kind], color: null, isReadOnly: false, hasServerScheduling: false };
}

/** The collections of one login. Like a DAV server without sync-collection, it always lists every ETag. */
export class FakeCollectionStore {
  collections = [
    buildCollection('calendar', 'Work', 'event'),
    buildCollection('tasks', 'Errands', 'task'),
    buildCollection('contacts', 'Team', 'contact'),
  ];
  /** `fetchObjects` fails with `too_large` when the texts have more characters than this. */
  maxResponseLength = Infinity;
  #objectsByCollectionId = new Map();
  #revision = 0;

  #getObjects(collectionId) {
    if (!this.#objectsByCollectionId.has(collectionId))
      this.#objectsByCollectionId.set(collectionId, new Map());
    return this.#objectsByCollectionId.get(collectionId);
  }

  #checkPrecondition({ collectionId, name, etag }) {
    if ((this.#getObjects(collectionId).get(name)?.etag ?? null) !== etag) {
      throw new ApiError('conflict', `The ETag of "${name}" is not ${etag}.`);
    }
  }

  /** Writes as another client would. A null `text` deletes the object. */
  setObject(collectionId, name, text) {
    this.#revision += 1;
    const etag = `"${this.#revision}"`;
    if (text === null) this.#getObjects(collectionId).delete(name);
    else this.#getObjects(collectionId).set(name, { name, etag, text });
    return { name, etag };
  }

  listObjects(collectionId) {
    return [...this.#getObjects(collectionId).values()];
  }

  listTexts(collectionId) {
    return this.listObjects(collectionId).map(({ text }) => text);
  }

  listCollections() {
    return this.collections;
  }

  createCollection({ key, kind, name, color }) {
    this.collections = [...this.collections, { ...buildCollection(key, name, kind), color }];
    return { collectionId: key };
  }

  updateCollection({ collectionId, name, color }) {
    const collection = this.collections.find(({ id }) => id === collectionId);
    Object.assign(collection, { name: name ?? collection.name, color: color ?? collection.color });
  }

  deleteCollection({ collectionId }) {
    this.collections = this.collections.filter(({ id }) => id !== collectionId);
    this.#objectsByCollectionId.delete(collectionId);
  }

  syncCollection({ collectionId }) {
    const versions = this.listObjects(collectionId).map(({ name, etag }) => ({ name, etag }));
    return { syncToken: null, isFullListing: true, versions, deletedNames: [] };
  }

  fetchObjects({ collectionId, names }) {
    const objects = names.flatMap((name) => this.#getObjects(collectionId).get(name) ?? []);
    if (objects.map(({ text }) => text).join('').length > this.maxResponseLength) {
      throw new ApiError('too_large', `The response exceeds ${this.maxResponseLength} characters.`);
    }
    return objects;
  }

  putObject(write) {
    this.#checkPrecondition(write);
    return this.setObject(write.collectionId, write.name, write.text);
  }

  deleteObject(deletion) {
    this.#checkPrecondition(deletion);
    this.setObject(deletion.collectionId, deletion.name, null);
  }
}
