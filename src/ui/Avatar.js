import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';

const GRADIENTS = [
  ['#4F46E5', '#7C3AED'],
  ['#B45309', '#D97706'],
  ['#0E7490', '#0891B2'],
  ['#2563EB', '#1E88D6'],
  ['#BE185D', '#E0408C'],
  ['#B91C1C', '#E5533D'],
  ['#047857', '#0B9F6C'],
  ['#86198F', '#B43BCB'],
];

function pickGradient(seed) {
  const hash = [...seed].reduce((sum, character) => (sum * 31 + character.codePointAt(0)) % 9973, 0);
  return GRADIENTS[hash % GRADIENTS.length];
}

/** Skips leading academic titles, which many people share. */
function getInitial(name) {
  return (
    name
      .replace(/^(?:(?:dr|prof)\.?\s+)+/i, '')
      .match(/[\p{L}\p{N}]/u)?.[0]
      .toUpperCase() ?? '@'
  );
}

/** Shows `photoUri`, else `icon`, else the initial of `name`. The same `seed` always has the same gradient. */
export const Avatar = memo(function Avatar({ name, seed = name, icon, photoUri, size = 48 }) {
  const [failedUri, setFailedUri] = useState(null);
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (photoUri && photoUri !== failedUri)
    return (
      <Image
        aria-hidden
        alt=""
        source={{ uri: photoUri }}
        recyclingKey={seed}
        onError={() => setFailedUri(photoUri)}
        style={shape}
      />
    );
  return (
    <Gradient aria-hidden colors={pickGradient(seed)} direction="bottom right" style={[styles.avatar, shape]}>
      {icon ? (
        <Icon icon={icon} size={size * 0.46} color="onAccent" />
      ) : (
        <Text
          variant="title"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {getInitial(name)}
        </Text>
      )}
    </Gradient>
  );
});

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
