import { keepPreviousData } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { previewFolder } from '../../database/dialogue-folders/folderPreview';
import { filterValidRules } from '../../domain/folderSchemas';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { ErrorState } from '../../ui/EmptyState';
import { ConversationSummary } from '../conversation-list/ConversationSummary';
import { useDatabaseQuery } from '../runtime/queries';

/** Shows the conversations that the form's rules match, as the user types. */
export function FolderPreview({ control, precedingFolders, isSaving }) {
  const { t } = useTranslation('folders');
  const rules = filterValidRules(useWatch({ control, name: 'rules' }));
  const {
    data: preview,
    error,
    refetch,
  } = useDatabaseQuery(
    ['folderPreview', rules, precedingFolders],
    (connection) => previewFolder(connection, rules, precedingFolders),
    { placeholderData: keepPreviousData, gcTime: 0, enabled: rules.length > 0 && !isSaving },
  );
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!preview || rules.length === 0) return null;

  const { rows, memberCount, shadowedCount } = preview;
  return (
    <Card
      title={t('preview.title', { count: memberCount })}
      footnote={shadowedCount > 0 && t('preview.shadowed', { count: shadowedCount })}
    >
      {rows.map((row) => (
        <ConversationSummary key={row.id} row={row} />
      ))}
      {rows.length === 0 && <CardRow title={t('preview.none')} subtitle={t('preview.noneHint')} />}
    </Card>
  );
}
