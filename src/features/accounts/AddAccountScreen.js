import { Page } from '../../ui/Page';

export function AddAccountScreen({ navigation }) {
  return <Page title="Add account" onBack={navigation.goBack} />;
}
