import { createGatewayTokenSource, createVendorTokenSource } from './tokenSources';
import { ApiError } from '../api/ApiError';
import { getAccount } from '../database/accounts';

function createTokenSource(services, account) {
  if (account.kind === 'vendor') return createVendorTokenSource(services, account);
  const { email, imap, smtp } = account;
  return createGatewayTokenSource(services, account, { mail: { email, imap, smtp, shouldTestSmtp: false } });
}

/** Holds one MailTransport per account. This is the only place in sync that knows the account kind. */
export function createTransportRegistry({ services, database }) {
  const transportsByAccountId = new Map();

  return {
    /** @returns {Promise<import('../api/httpTransport').MailTransport>} */
    async getTransport(accountId) {
      const account = await database.read((connection) => getAccount(connection, accountId));
      // Repeating a refused login can make the provider lock the account.
      if (!account || account.state === 'needsLogin') {
        throw new ApiError('signed_out', `Account ${accountId} is removed or needs a login.`);
      }
      if (!transportsByAccountId.has(accountId)) {
        const tokenSource = createTokenSource(services, account);
        transportsByAccountId.set(
          accountId,
          services.createTransport({ serverUrl: account.serverUrl, tokenSource }),
        );
      }
      return transportsByAccountId.get(accountId);
    },

    /** Call after the account's settings or credentials change. */
    discardTransport(accountId) {
      transportsByAccountId.delete(accountId);
    },
  };
}
