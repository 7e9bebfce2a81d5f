import { FakeCollectionStore } from '../../fakes/FakeCollectionStore';

/** A server with sync-collection (RFC 6578), which reports each change only once. */
export class SimulatedCollectionStore extends FakeCollectionStore {
  /** A sync token is a length of this array. */
  #changes = [];

  setObject(collectionId, name, text) {
    this.#changes.push({ collectionId, name });
    return super.setObject(collectionId, name, text);
  }

  syncCollection(query) {
    const listing = { ...super.syncCollection(query), syncToken: String(this.#changes.length) };
    if (query.syncToken === null) return listing;

    const changedNames = this.#changes
      .slice(Number(query.syncToken))
      .filter(({ collectionId }) => collectionId === query.collectionId)
      .map(({ name }) => name);
    const versions = listing.versions.filter(({ name }) => changedNames.includes(name));
    const deletedNames = changedNames.filter((name) => !versions.some((version) => version.name === name));
    return { ...listing, isFullListing: false, versions, deletedNames };
  }
}
