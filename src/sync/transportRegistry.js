import { createGatewayTokenSource, createVendorTokenSource } from './tokenSources';
import { ApiError } from '../api/ApiError';
import { getAccount } from '../database/accounts';

function createTokenSource(services, account, gatewaySession) {
  if (account.kind === 'vendor') return createVendorTokenSource(services, account);
  const { email, imap, smtp } = account;
  const mail = { email, imap, smtp, shouldTestSmtp: false };
  return createGatewayTokenSource(services, account, { mail }, gatewaySession);
}

/** Holds one MailTransport per account. This is the only module in sync that knows the account kind. */
export function createTransportRegistry({ services, database }) {
  const transportsByAccountId = new Map();
  const sessionsByCredentialRef = new Map();

  return {
    /** @returns {Promise<import('../api/httpTransport').MailTransport>} */
    async getTransport(accountId) {
      const account = await database.read((connection) => getAccount(connection, accountId));
      // Repeating a refused login can make the provider lock the account.
      if (!account || account.state === 'needsLogin') {
        throw new ApiError('signed_out', `Account ${accountId} is removed or needs a login.`);
      }
      if (!transportsByAccountId.has(accountId)) {
        const tokenSource = createTokenSource(
          services,
          account,
          sessionsByCredentialRef.get(account.credentialRef),
        );
        sessionsByCredentialRef.delete(account.credentialRef);
        transportsByAccountId.set(
          accountId,
          services.createTransport({ serverUrl: account.serverUrl, tokenSource }),
        );
      }
      return transportsByAccountId.get(accountId);
    },

    /** Lets the account's next transport use the session of a login test, which saves a second IMAP login. */
    reuseGatewaySession({ credentialRef }, session) {
      sessionsByCredentialRef.set(credentialRef, session);
    },

    /** Call after the account's settings or credentials change. */
    discardTransport(accountId) {
      transportsByAccountId.delete(accountId);
    },
  };
}
