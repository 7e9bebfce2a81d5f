const INCREMENT_REVISION = 'BEGIN UPDATE backup_state SET revision = revision + 1; END';
const LOCAL_COLLECTIONS = '(SELECT id FROM collections WHERE source_id IS NULL)';

export const CREATE_BACKUP = `
-- One row. revision counts the changes of the data that exists only on the device.
CREATE TABLE backup_state (
  revision INTEGER NOT NULL DEFAULT 0,
  saved_revision INTEGER NOT NULL DEFAULT 0,
  -- False until this database has read the snapshot of an earlier installation, or found none.
  is_restored INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO backup_state DEFAULT VALUES;

CREATE TRIGGER count_folder_insert AFTER INSERT ON dialogue_folders ${INCREMENT_REVISION};
CREATE TRIGGER count_folder_update AFTER UPDATE ON dialogue_folders ${INCREMENT_REVISION};
CREATE TRIGGER count_folder_delete AFTER DELETE ON dialogue_folders ${INCREMENT_REVISION};
CREATE TRIGGER count_local_collection_insert AFTER INSERT ON collections
  WHEN new.source_id IS NULL ${INCREMENT_REVISION};
CREATE TRIGGER count_local_collection_update AFTER UPDATE OF name, color ON collections
  WHEN new.source_id IS NULL ${INCREMENT_REVISION};
CREATE TRIGGER count_local_collection_delete AFTER DELETE ON collections
  WHEN old.source_id IS NULL ${INCREMENT_REVISION};
CREATE TRIGGER count_local_object_insert AFTER INSERT ON collection_objects
  WHEN new.collection_id IN ${LOCAL_COLLECTIONS} ${INCREMENT_REVISION};
CREATE TRIGGER count_local_object_update AFTER UPDATE ON collection_objects
  WHEN new.collection_id IN ${LOCAL_COLLECTIONS} OR old.collection_id IN ${LOCAL_COLLECTIONS} ${INCREMENT_REVISION};
CREATE TRIGGER count_local_object_delete AFTER DELETE ON collection_objects
  WHEN old.collection_id IN ${LOCAL_COLLECTIONS} ${INCREMENT_REVISION};
`;
