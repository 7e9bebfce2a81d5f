import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from './Skeleton';

/** The loading state of a paragraph. */
export function TextSkeleton({ style }) {
  return (
    <Skeleton style={[styles.lines, style]}>
      <SkeletonBlock width="100%" />
      <SkeletonBlock width="60%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 9 },
});
