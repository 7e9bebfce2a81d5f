/** The download cache. A file that exists is complete, so the database does not track it. */
import { getMailboxReference } from './mail/mailboxReference';
import { ApiError } from '../api/ApiError';
import { listLocations } from '../database/locations';
import { getMessages } from '../database/messages';
import { sanitizeFilename } from '../domain/content/attachments';

export const DOWNLOAD_DIRECTORY = 'downloads';
const SOURCE_SUBPATH = 'message.eml';
const WHOLE_MESSAGE_PART_ID = 'message';

/** Returns an attachment whose content is the raw `message`. */
export function createSourceAttachment({ size }) {
  return {
    partId: WHOLE_MESSAGE_PART_ID,
    filename: SOURCE_SUBPATH,
    mime: 'message/rfc822',
    size,
    isInline: false,
  };
}

function getAttachmentSubpath({ partId, filename }) {
  return `${sanitizeFilename(partId)}/${sanitizeFilename(filename)}`;
}

async function getCachePath({ database }, messageId, subpath) {
  const [message] = await database.read((connection) => getMessages(connection, [messageId]));
  if (!message) throw new ApiError('not_found', `Message ${messageId} does not exist.`);
  return `${DOWNLOAD_DIRECTORY}/${message.accountId}/${messageId}/${subpath}`;
}

async function ensureCached(runtime, messageId, subpath, downloadFile) {
  const path = await getCachePath(runtime, messageId, subpath);
  if (await runtime.services.files.exists(path)) return path;
  const [location] = await runtime.database.read((connection) => listLocations(connection, [messageId]));
  if (!location) throw new ApiError('not_found', `Message ${messageId} has no server copy.`);
  const transport = await runtime.transports.getTransport(location.accountId);
  await downloadFile(transport, { ...getMailboxReference(location), uid: location.uid }, path);
  return path;
}

/** An attachment of a draft or of a queued message has a `localPath`. */
async function hasLocalFile({ services }, { localPath }) {
  return Boolean(localPath) && services.files.exists(localPath);
}

/** Returns the path of the attachment's content, or null when it is not on the device. */
export async function findAttachmentFile(runtime, messageId, attachment) {
  if (await hasLocalFile(runtime, attachment)) return attachment.localPath;
  if (!messageId) return null;
  const path = await getCachePath(runtime, messageId, getAttachmentSubpath(attachment));
  return (await runtime.services.files.exists(path)) ? path : null;
}

/**
 * Returns the path of the attachment's content, and downloads it first unless it is on the device.
 * @param {{onProgress?: (byteCount: number) => void, signal?: AbortSignal}} [options]
 */
export async function ensureAttachmentDownloaded(runtime, messageId, attachment, options) {
  if (await hasLocalFile(runtime, attachment)) return attachment.localPath;
  if (attachment.partId === WHOLE_MESSAGE_PART_ID) return ensureSourceDownloaded(runtime, messageId, options);
  return ensureCached(runtime, messageId, getAttachmentSubpath(attachment), (transport, reference, path) =>
    transport.downloadAttachment({ ...reference, partId: attachment.partId }, { ...options, path }),
  );
}

/** Returns the path of the raw message. */
export function ensureSourceDownloaded(runtime, messageId, options) {
  return ensureCached(runtime, messageId, SOURCE_SUBPATH, (transport, reference, path) =>
    transport.downloadSource(reference, { ...options, path }),
  );
}

export function deleteAccountDownloads({ services }, account) {
  return services.files.delete(`${DOWNLOAD_DIRECTORY}/${account.id}`);
}
