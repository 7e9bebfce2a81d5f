import { isRefusal } from '../../api/ApiError';
import {
  beginNextUpload,
  confirmUpload,
  finishDeletion,
  getNextDeletion,
  recordRefusedUpload,
  resolveConflict,
} from '../../database/collections/uploads';
import { hasSameContent } from '../../domain/collections/objectText';

const isPreconditionFailure = ({ code }) => code === 'conflict' || code === 'not_found';

async function fetchObject({ transport, collection }, name) {
  const [object = null] = await transport.fetchObjects({ collectionId: collection.remoteId, names: [name] });
  return object;
}

async function handleFailedPrecondition(context, { name, text }) {
  const { database, services, collection } = context;
  const serverObject = await fetchObject(context, name);
  // The server has our text when only the response to an earlier attempt was lost.
  const isOwnVersion = serverObject !== null && hasSameContent(serverObject.text, text);
  await database.write((connection) =>
    isOwnVersion
      ? confirmUpload(connection, collection.id, name, serverObject.etag)
      : resolveConflict(connection, collection.id, name, serverObject, services.createUuid()),
  );
}

async function sendUpload(context, upload) {
  const { database, transport, collection } = context;
  try {
    const { etag } = await transport.putObject({ collectionId: collection.remoteId, ...upload });
    await database.write((connection) => confirmUpload(connection, collection.id, upload.name, etag));
  } catch (error) {
    if (isPreconditionFailure(error)) return handleFailedPrecondition(context, upload);
    if (!isRefusal(error)) throw error;
    await database.write((connection) => recordRefusedUpload(connection, collection.id, upload.name, error));
  }
}

/** Returns the ETag of the version that the user deleted, or null when it never reached the server. */
async function findDeletedEtag(context, { name, etag, unconfirmedText }) {
  const serverObject = unconfirmedText === null ? null : await fetchObject(context, name);
  return serverObject && hasSameContent(serverObject.text, unconfirmedText) ? serverObject.etag : etag;
}

async function sendDeletion(context, deletion) {
  const { database, events, transport, collection } = context;
  const { name } = deletion;
  const etag = await findDeletedEtag(context, deletion);
  let remainingObject = null;
  try {
    if (etag === null) remainingObject = await fetchObject(context, name);
    else await transport.deleteObject({ collectionId: collection.remoteId, name, etag });
  } catch (error) {
    if (!isPreconditionFailure(error) && !isRefusal(error)) throw error;
    remainingObject = await fetchObject(context, name);
    if (!isPreconditionFailure(error)) await events.emit('operationRefused', { accountId: null, error });
  }
  await database.write((connection) => finishDeletion(connection, collection.id, name, remainingObject));
}

/** Returns false when nothing is queued. Deletions go first, because they can free the UID of an upload. */
async function sendNextChange(context) {
  const { database, collection } = context;
  const { deletion, upload } = await database.write(async (connection) => {
    const nextDeletion = await getNextDeletion(connection, collection.id);
    return nextDeletion
      ? { deletion: nextDeletion }
      : { upload: await beginNextUpload(connection, collection.id) };
  });
  if (deletion) await sendDeletion(context, deletion);
  else if (upload) await sendUpload(context, upload);
  return Boolean(deletion ?? upload);
}

export async function uploadChanges(context) {
  let hasSentChange = true;
  while (hasSentChange) hasSentChange = await sendNextChange(context);
}
