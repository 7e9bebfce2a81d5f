import { addIdentities, setIdentityRemoved } from '../../database/identities';

/** Makes `address` an identity of the account, also after its removal, and regroups the mail that names it. */
export async function addAlias({ database, mailSync }, accountId, address) {
  await database.write(async (connection) => {
    await addIdentities(connection, accountId, [address]);
    await setIdentityRemoved(connection, accountId, address, false);
  });
  await mailSync.regroupMessages(accountId);
}

export async function removeAlias({ database, mailSync }, accountId, address) {
  await database.write((connection) => setIdentityRemoved(connection, accountId, address, true));
  await mailSync.regroupMessages(accountId);
}
