export const CREATE_IMAGE_PERMISSIONS = `
CREATE TABLE image_permissions (
  sender_email TEXT PRIMARY KEY,
  policy TEXT NOT NULL CHECK (policy IN ('always', 'never'))
) STRICT, WITHOUT ROWID;
`;
