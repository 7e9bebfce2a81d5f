/** @returns {Promise<{senderEmail: string, policy: 'always' | 'never'}[]>} */
export function listImagePermissions(connection) {
  return connection.getAll('SELECT sender_email, policy FROM image_permissions ORDER BY sender_email');
}

/** Without a `policy`, the sender follows the default policy again. */
export function setImagePermission(connection, { senderEmail, policy }) {
  if (!policy) return connection.run('DELETE FROM image_permissions WHERE sender_email = ?', [senderEmail]);
  return connection.run('INSERT OR REPLACE INTO image_permissions (sender_email, policy) VALUES (?, ?)', [
    senderEmail,
    policy,
  ]);
}
