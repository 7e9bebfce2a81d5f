import { getDocumentAsync } from 'expo-document-picker';

export async function pickAssets(options) {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return assets ?? [];
}
