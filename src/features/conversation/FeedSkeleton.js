import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { RADII, SIZES, SPACING } from '../../ui/tokens';

export function FeedSkeleton({ bottomInset }) {
  return (
    <Skeleton style={[styles.skeleton, { paddingBottom: bottomInset }]}>
      <SkeletonBlock width="70%" height={88} borderRadius={RADII.lg} style={styles.incoming} />
      <SkeletonBlock width="55%" height={56} borderRadius={RADII.lg} style={styles.outgoing} />
      <SkeletonBlock width="62%" height={72} borderRadius={RADII.lg} style={styles.incoming} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: SPACING.sm, paddingHorizontal: SIZES.gutter },
  incoming: { opacity: 0.4 },
  outgoing: { alignSelf: 'flex-end', opacity: 0.4 },
});
