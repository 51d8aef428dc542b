import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/api/generated';
import { ChosenFileRow } from '@/components/imports/chosen-file-row';
import { ColumnGuide } from '@/components/imports/column-guide';
import { ImportErrors } from '@/components/imports/import-errors';
import { ImportPreview } from '@/components/imports/import-preview';
import type { ButtonProps } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import type { ImportKind } from '@/hooks/imports/use-import-file';
import { useImportSteps } from '@/hooks/imports/use-import-steps';

const KINDS: ImportKind[] = ['members', 'sites'];

type ImportScreenProps = StaticScreenProps<{ kind: ImportKind } | undefined>;

export function ImportScreen({ route }: ImportScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [kind, setKind] = useState(route.params?.kind ?? 'members');
  const { file, result, error, isChecking, isApplying, chooseFile, clearFile, applyFile } =
    useImportSteps(kind);
  const changeCount = result ? result.createdCount + result.updatedCount : 0;

  function finishImport({ createdCount, updatedCount }: ImportResult): void {
    showToast(t('imports.imported', { createdCount, updatedCount }));
    navigation.goBack();
  }

  const chooseLabel = t(file ? 'imports.chooseAgain' : 'imports.chooseFile');
  const chooseButton: ButtonProps = {
    label: isChecking ? t('imports.checking') : chooseLabel,
    icon: 'upload',
    isBusy: isChecking,
    onPress: chooseFile,
  };
  const applyButton: ButtonProps = {
    label: t(`imports.${kind}.apply`, { count: changeCount }),
    isBusy: isApplying,
    onPress: () => {
      applyFile(finishImport);
    },
  };

  return (
    <FormScreen
      title={t(`imports.${kind}.title`)}
      error={error}
      submit={changeCount > 0 ? applyButton : chooseButton}
    >
      {file ? (
        <ChosenFileRow name={file.name} isApplying={isApplying} onRemove={clearFile} />
      ) : (
        <>
          <SegmentedControl
            label={t('imports.kind')}
            options={KINDS.map((value) => ({ value, label: t(`imports.${value}.tab`) }))}
            value={kind}
            onChange={setKind}
          />
          <Text variant="paragraph" color="secondary">
            {t(`imports.${kind}.introduction`)}
          </Text>
        </>
      )}
      {isChecking && (
        <Skeleton>
          <SkeletonBlock className="h-24 rounded-hero" />
          <SkeletonRows isGrouped />
        </Skeleton>
      )}
      {!isChecking && !result && <ColumnGuide kind={kind} />}
      {result && result.errorCount > 0 && <ImportErrors result={result} />}
      {result?.errorCount === 0 && <ImportPreview kind={kind} result={result} />}
    </FormScreen>
  );
}
