import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';

import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';

export function WelcomeScreen({ navigation }) {
  return (
    <Page title="Kithmail">
      <Button
        icon={Mail01Icon}
        label="Add IMAP/SMTP account"
        onPress={() => navigation.navigate('AddFirstAccount')}
      />
    </Page>
  );
}
