import ImageNotFound01Icon from '@hugeicons/core-free-icons/ImageNotFound01Icon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';

const BUTTON_HEIGHT = 36;

export function ImagesHiddenBanner({ imageCount, onLoadOnce, onAllowSender, style }) {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    hitSlop: (SIZES.touchTarget - BUTTON_HEIGHT) / 2,
    style: styles.button,
  };
  return (
    <View style={[styles.banner, style]}>
      <View style={styles.heading}>
        <Icon icon={ImageNotFound01Icon} size={18} />
        <Text variant="subtitle" style={styles.title}>
          {t('images.hidden')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('images.count', { count: imageCount })}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button label={t('images.loadOnce')} onPress={onLoadOnce} {...buttonProps} />
        {onAllowSender && <Button label={t('images.always')} onPress={onAllowSender} {...buttonProps} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { gap: SPACING.sm, padding: 10, borderRadius: RADII.md, backgroundColor: colors.background },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%', minHeight: BUTTON_HEIGHT, paddingHorizontal: 10 },
}));
