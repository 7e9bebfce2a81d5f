import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// CardDAV servers limit the size of a card, and the largest avatar has fewer pixels than this.
const MAX_SIDE_LENGTH = 400;
const JPEG_QUALITY = 0.8;

class UnreadablePhotoError extends Error {
  code = 'photo_unreadable';
}

async function decodeImage(uri) {
  try {
    return await ImageManipulator.manipulate(uri).renderAsync();
  } catch (cause) {
    throw new UnreadablePhotoError('The picked file cannot be decoded as an image.', { cause });
  }
}

/** Resolves with a small square JPEG without metadata as a data URI, or with null when the user cancels. */
export async function pickPhoto() {
  // The system's picker needs no permission.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (!assets) return null;
  const image = await decodeImage(assets[0].uri);
  const length = Math.min(image.width, image.height);
  const sideLength = Math.min(length, MAX_SIDE_LENGTH);
  const square = await ImageManipulator.manipulate(image)
    .crop({
      originX: Math.floor((image.width - length) / 2),
      originY: Math.floor((image.height - length) / 2),
      width: length,
      height: length,
    })
    .resize({ width: sideLength, height: sideLength })
    .renderAsync();
  const { base64 } = await square.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  return `data:image/jpeg;base64,${base64}`;
}
