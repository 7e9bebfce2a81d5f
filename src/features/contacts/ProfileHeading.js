import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

export const PROFILE_AVATAR_SIZE = 96;

/** The top of the page of a contact or a conversation. */
export function ProfileHeading({ avatar, title, subtitle }) {
  return (
    <View style={styles.heading}>
      {avatar}
      <View style={styles.texts}>
        <Text selectable variant="dialogTitle" role="heading" aria-level={2} style={styles.text}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text selectable color="secondaryText" style={styles.text}>
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  texts: { alignSelf: 'stretch', gap: 2 },
  text: { textAlign: 'center' },
});
