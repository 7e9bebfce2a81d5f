import { setGatewayUrl } from '../../database/accounts';

/** Returns the Kithmail server that IMAP, SMTP and DAV connections go through, or '' when none is set. */
export function getGatewayUrl({ settings, services }) {
  return settings.getState().gatewayUrl ?? services.defaultServerUrl;
}

/** Moves the existing IMAP accounts and DAV sources, and those added later, to the gateway at `url`. */
export async function changeGatewayUrl(runtime, url) {
  const { settings, services, database, transports, mailSync, collectionSync } = runtime;
  await services.createTransport({ serverUrl: url }).checkHealth();
  const accountIds = await database.write((connection) => setGatewayUrl(connection, url));
  settings.setState({ gatewayUrl: url === services.defaultServerUrl ? null : url });
  for (const accountId of accountIds) {
    transports.discardTransport(accountId);
    mailSync.refreshAccount(accountId);
  }
  collectionSync.syncAllSources();
}
