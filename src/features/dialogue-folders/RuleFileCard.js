import FileExportIcon from '@hugeicons/core-free-icons/FileExportIcon';
import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFolderUpdate } from './useFolders';
import { mergeFolders } from '../../domain/folderRules';
import { assertRuleFileSize, parseRuleFile, RuleFileError, serializeRuleFile } from '../../domain/ruleFile';
import { describeRuleFileError } from '../../i18n/describeRuleFileError';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { requestChoice, showErrorToast, showNotice, showToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

const EXPORT_PATH = 'exports/kithmail-folders.json';

/** Resolves with the folders of the file that the user picks, or with null when they cancel. */
async function pickRuleFile(files) {
  // Android providers give JSON files various MIME types, so the picker has no type filter.
  const [file] = await files.pickFiles({ multiple: false });
  if (!file) return null;
  assertRuleFileSize(file.size);
  return parseRuleFile(await files.readBytes(file.path));
}

async function shareRuleFile(files, folders) {
  await files.writeText(EXPORT_PATH, serializeRuleFile(folders));
  await files.share(EXPORT_PATH, 'application/json');
}

export function RuleFileCard({ folders }) {
  const { t } = useTranslation('folders');
  const { files } = useRuntime().services;
  const { mutate: updateFolders } = useFolderUpdate();

  async function importFolders(importedFolders) {
    const count = importedFolders.length;
    const mode =
      folders.length === 0 || count === 0
        ? 'merge'
        : await requestChoice({
            title: t('file.confirmTitle', { count }),
            message: t('file.confirmMessage'),
            actions: [
              { label: t('file.merge'), value: 'merge' },
              { label: t('file.replace'), value: 'replace', variant: 'dangerSecondary' },
            ],
          });
    if (mode === null) return;
    updateFolders((stored) => mergeFolders(mode === 'merge' ? stored : [], importedFolders), {
      onSuccess: () => showToast({ message: t('file.imported', { count }) }),
    });
  }

  function reportImportError(error) {
    if (!(error instanceof RuleFileError)) return showErrorToast(error);
    showNotice({ title: t('file.refused'), message: describeRuleFileError(error) });
  }

  const { mutate: importRules } = useMutation({
    mutationFn: () => pickRuleFile(files),
    onSuccess: (importedFolders) => importedFolders && importFolders(importedFolders),
    onError: reportImportError,
    meta: { hasInlineError: true },
  });
  const { mutate: exportRules } = useMutation({ mutationFn: () => shareRuleFile(files, folders) });

  return (
    <Card title={t('file.title')} footnote={t('file.footnote')}>
      <CardRow icon={FileImportIcon} title={t('file.import')} onPress={() => importRules()} />
      {folders.length > 0 && (
        <CardRow icon={FileExportIcon} title={t('file.export')} onPress={() => exportRules()} />
      )}
    </Card>
  );
}
