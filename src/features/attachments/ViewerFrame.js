import Share03Icon from '@hugeicons/core-free-icons/Share03Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton, Header, HeaderButton, HeaderTitle, useHeaderHeight } from '../../ui/Header';
import { useBottomInset } from '../../ui/layout';
import { showErrorToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

/** A screen whose content fills the space below the header and scrolls or zooms by itself. */
export function ViewerFrame({ title, actions, maxWidth, children }) {
  const navigation = useNavigation();
  const [paddingTop, setHeaderHeight] = useHeaderHeight();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.frame, { maxWidth, paddingTop, paddingBottom }]}>
      <Header onHeightChange={setHeaderHeight}>
        <BackButton onPress={() => navigation.goBack()} />
        <HeaderTitle title={title} />
        {actions}
      </Header>
      {children}
    </View>
  );
}

export function ShareButton({ path, mime }) {
  const { t } = useTranslation('content');
  const { files } = useRuntime().services;
  const shareFile = () => files.share(path, mime).catch(showErrorToast);
  return <HeaderButton icon={Share03Icon} label={t('attachment.share')} onPress={shareFile} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'center', width: '100%' },
});
