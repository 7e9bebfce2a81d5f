import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../ui/IconTile';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

/** A stack screen whose fields keep a readable width on a tablet. */
export function FormPage({ title, children }) {
  const navigation = useNavigation();
  return (
    <Page title={title} onBack={navigation.goBack}>
      <View style={styles.form}>{children}</View>
    </Page>
  );
}

export function FormIntroduction({ icon, title, message }) {
  return (
    <View style={styles.introduction}>
      <IconTile icon={icon} size={56} />
      <Text variant="dialogTitle" role="heading" aria-level={2} style={styles.text}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { alignSelf: 'center', width: '100%', maxWidth: 480, gap: SPACING.lg },
  introduction: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
