import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import PaintBoardIcon from '@hugeicons/core-free-icons/PaintBoardIcon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setIdentityColor } from '../../database/identities';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { ColorPicker, getColorName } from './ColorPicker';
import { Icon } from '../../ui/Icon';
import { Page } from '../../ui/Page';
import { RADII, SPACING } from '../../ui/tokens';
import { useIdentities } from '../accounts/useAccounts';
import { useDatabaseMutation } from '../runtime/queries';

const MAX_PREVIEW_COUNT = 5;

export function ColorMapRow({ onPress }) {
  const { t } = useTranslation('settings');
  const { data: identities = [] } = useIdentities();
  const trailing = (
    <>
      <View style={styles.previews}>
        {identities.slice(0, MAX_PREVIEW_COUNT).map(({ id, color }) => (
          <View key={id} style={[styles.preview, { backgroundColor: color }]} />
        ))}
      </View>
      <Icon icon={ArrowRight01Icon} size={18} color="secondaryText" />
    </>
  );
  return <CardRow icon={PaintBoardIcon} title={t('colors.row')} trailing={trailing} onPress={onPress} />;
}

function IdentityColorRow({ identity: { id, address, color }, isExpanded, onToggle }) {
  const { mutate: saveColor } = useDatabaseMutation(setIdentityColor);
  return (
    <>
      <CardRow
        leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
        title={address}
        titleLineCount={1}
        subtitle={getColorName(color)}
        trailing={
          <Icon icon={isExpanded ? ArrowUp01Icon : ArrowDown01Icon} size={18} color="secondaryText" />
        }
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && (
        <ColorPicker label={address} value={color} onChange={(value) => saveColor({ id, color: value })} />
      )}
    </>
  );
}

export function ColorMapPage({ onBack }) {
  const { t } = useTranslation('settings');
  const { data: identities = [] } = useIdentities();
  const [expandedIndex, setExpandedIndex] = useState(0);
  return (
    <Page title={t('colors.title')} onBack={onBack}>
      <Card footnote={t('colors.explanation')}>
        {identities.map((identity, index) => (
          <IdentityColorRow
            key={identity.id}
            identity={identity}
            isExpanded={index === expandedIndex}
            onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
          />
        ))}
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', gap: 3 },
  preview: { width: 12, height: 12, borderRadius: RADII.full },
  swatch: { width: 28, height: 28, margin: SPACING.xs, borderRadius: RADII.full },
});
