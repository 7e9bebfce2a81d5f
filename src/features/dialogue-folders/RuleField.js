import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { FormTextField } from '../../ui/TextField';
import { SIZES, SPACING } from '../../ui/tokens';
import { useIdentities } from '../accounts/useAccounts';

const MAX_SUGGESTION_COUNT = 4;
const INPUT_MODES = { domain: 'url', recipient: 'email' };

/** The value of the rule at `index`. A recipient rule suggests the user's addresses, since only they match. */
export function RuleField({ control, index, type, onSelectAddress, onRemove }) {
  const { t } = useTranslation('folders');
  const name = `rules.${index}.value`;
  const text = (useWatch({ control, name }) ?? '').trim().toLowerCase();
  const { data: identities = [] } = useIdentities();
  const addresses = type === 'recipient' ? [...new Set(identities.map(({ address }) => address))] : [];
  const matchingAddresses = addresses.filter((address) => address.includes(text) || text.includes(address));
  const suggestions = matchingAddresses.includes(text)
    ? []
    : matchingAddresses.slice(0, MAX_SUGGESTION_COUNT);
  const isForeignAddress = addresses.length > 0 && matchingAddresses.length === 0;

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name={name}
        label={t(`ruleTypes.${type}.label`)}
        placeholder={t(`ruleTypes.${type}.placeholder`)}
        hint={isForeignAddress ? t('foreignAddress') : undefined}
        inputMode={INPUT_MODES[type]}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        trailing={
          <IconButton
            icon={Cancel01Icon}
            label={t('removeRule', { number: index + 1 })}
            color="secondaryText"
            size={SIZES.touchTarget}
            iconSize={18}
            onPress={onRemove}
          />
        }
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((address) => (
            <Button
              key={address}
              variant="secondary"
              isCompact
              label={address}
              onPress={() => onSelectAddress(address)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
