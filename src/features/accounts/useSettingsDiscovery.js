import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useGatewayUrl } from './useAccounts';
import { buildServerFieldValues, emailSchema, MAIL_PROTOCOLS } from '../../domain/accountForms';
import { refuseDuplicateAccount } from '../../sync/accounts/addAccount';
import { useRuntime } from '../runtime/RuntimeContext';

const NO_SETTINGS = { imap: null, smtp: null, source: null, provider: null };

/** Looks up the servers of the form's address and fills them in. A changed address invalidates the result. */
export function useSettingsDiscovery(form) {
  const runtime = useRuntime();
  const serverUrl = useGatewayUrl();
  const { data: email } = emailSchema.safeParse(useWatch({ control: form.control, name: 'email' }));
  const { dirtyFields, defaultValues } = form.formState;
  const [result, setResult] = useState(null);

  const discovery = useMutation({
    async mutationFn(address) {
      await refuseDuplicateAccount(runtime, address);
      return runtime.services.createTransport({ serverUrl }).discoverSettings(address);
    },
    meta: { hasInlineError: true },
  });

  function applySettings(settings, address) {
    const servers = buildServerFieldValues(address, settings);
    // Correcting a typo in the address keeps the server fields that the user edited.
    const untouchedFields = MAIL_PROTOCOLS.flatMap((protocol) =>
      Object.entries(servers[protocol])
        .filter(([name]) => dirtyFields[protocol]?.[name] !== true)
        .map(([name, value]) => [`${protocol}.${name}`, value]),
    );
    form.reset({ ...defaultValues, ...servers }, { keepValues: true, keepDirty: true });
    untouchedFields.forEach(([name, value]) => form.setValue(name, value));
    setResult({ address, settings });
  }

  async function discoverSettings() {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    // A callback of `mutate` runs only for the latest call, so a slow earlier lookup fills in nothing.
    discovery.mutate(emailSchema.parse(form.getValues('email')), { onSuccess: applySettings });
  }

  const { error, isPending } = discovery.variables === email ? discovery : {};
  return {
    settings: result && result.address === email ? result.settings : null,
    isFirstLookup: result === null,
    error,
    isPending,
    discoverSettings,
    discardSettings() {
      discovery.reset();
      applySettings(NO_SETTINGS, email);
    },
  };
}
