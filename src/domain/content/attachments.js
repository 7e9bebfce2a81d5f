export const BINARY_MIME = 'application/octet-stream';
export const PDF_MIME = 'application/pdf';

// Path separators, control and bidirectional characters, and what a file system or a file URI reserves.
const UNSAFE_FILENAME_CHARACTERS = /[\x00-\x1f/\\<>:"|?*#%[\]{}^`\u202a-\u202e\u2066-\u2069]/g;
const EXTENSION = /\.[a-z0-9]{1,12}$/i;
// A file name has at most 255 bytes, and a code point at most 4.
const MAX_STEM_LENGTH = 60;
const MAX_INLINE_BYTE_COUNT = 5 * 1024 * 1024;

// The first match wins. SVG is not an image here, because it can contain scripts and remote references.
const MIME_PATTERNS = {
  image: /^image\/(png|p?jpe?g|gif|webp|avif|bmp|hei[cf])$/,
  pdf: /^application\/pdf$/,
  audio: /^audio\//,
  video: /^video\//,
  calendar: /^text\/calendar$|^application\/ics$/,
  contact: /^text\/(x-)?vcard$/,
  message: /^message\//,
  spreadsheet: /spreadsheet|ms-excel|^text\/csv$/,
  presentation: /presentation|ms-powerpoint/,
  archive: /zip|compressed|x-tar|\brar$/,
};
const TEXT_MIME = /^text\/(?!html|rtf|calendar|(x-)?vcard)|^message\/|^application\/(json|xml|pgp-.+|x-sh)$/;

const removeParameters = (mime) => mime.split(';')[0].trim().toLowerCase();

/** `extension` includes its dot, or is empty. */
export function splitFilename(filename) {
  const extension = filename.match(EXTENSION)?.[0] ?? '';
  return { stem: filename.slice(0, filename.length - extension.length), extension };
}

/** Returns `filename` as one path segment that is valid on every platform. */
export function sanitizeFilename(filename) {
  const { stem, extension } = splitFilename(filename.replace(UNSAFE_FILENAME_CHARACTERS, '_').trim());
  const safeStem = [...stem.replace(/^\.+/, '')].slice(0, MAX_STEM_LENGTH).join('');
  return `${safeStem || 'attachment'}${extension}`;
}

/** Returns a key of MIME_PATTERNS, or 'document'. */
export function getFileKind(mime) {
  const type = removeParameters(mime);
  return Object.keys(MIME_PATTERNS).find((kind) => MIME_PATTERNS[kind].test(type)) ?? 'document';
}

/** Returns 'image', 'pdf' or 'text' for a file that the app can display itself, otherwise null. */
export function getPreviewKind(mime) {
  const kind = getFileKind(mime);
  if (kind === 'image' || kind === 'pdf') return kind;
  return TEXT_MIME.test(removeParameters(mime)) ? 'text' : null;
}

/** Returns true for a part that downloads without a tap and displays inside the body. Any other part gets a tile. */
export function canLoadInline({ isInline, size }) {
  return isInline && size <= MAX_INLINE_BYTE_COUNT;
}
