import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {Button} from '../../components/Button';
import {FooterBar} from '../../components/layout/FooterBar';
import {ListScreen} from '../../components/layout/ListScreen';
import {Notice} from '../../components/Notice';
import {PillTabs} from '../../components/PillTabs';
import {useConfirmation} from '../../contexts/ConfirmationContext';
import {countByStatus, createImportRecords, type ImportRecords} from '../../domain/import/preview';
import {useAccountActions} from '../../hooks/useAccount';
import {useToday} from '../../hooks/useToday';
import type {DraftSelection} from './DraftStep';
import {EntryCard} from './EntryCard';
import type {ImportFile} from './FileStep';
import {PreviewSummary} from './PreviewSummary';
import type {ImportReviewState} from './useImportReview';

interface PreviewStepProps {
  file: ImportFile;
  review: ImportReviewState;
  onEditColumns(): void;
  onEditDraft(selection: DraftSelection): void;
  onImported(records: ImportRecords): void;
}

export function PreviewStep({
  file,
  review,
  onEditColumns,
  onEditDraft,
  onImported,
}: PreviewStepProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {importRecords} = useAccountActions();
  const requestConfirmation = useConfirmation();
  const [showsIncompleteOnly, setShowsIncompleteOnly] = useState(false);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const counts = countByStatus(review.items);
  const canFilter = counts.incomplete > 0 && counts.incomplete < review.items.length;

  function confirmOmittingIncomplete(): Promise<boolean> {
    return requestConfirmation({
      title: t('import.preview.leaveIncompleteTitle', {count: counts.incomplete}),
      message: t('import.preview.leaveIncompleteMessage'),
      confirmLabel: t('import.preview.leaveIncompleteConfirm'),
    });
  }

  async function importReadyItems(): Promise<void> {
    if (counts.incomplete > 0 && !(await confirmOmittingIncomplete())) {
      return;
    }
    setSaveStatus('saving');
    const records = createImportRecords(review.items, today, createUuid);
    try {
      await importRecords(records);
      onImported(records);
    } catch {
      setSaveStatus('failed');
    }
  }

  const header = (
    <>
      <PreviewSummary file={file} review={review} counts={counts} onEditColumns={onEditColumns} />
      {canFilter && (
        <PillTabs
          label={t('import.preview.filter')}
          pillColor="surface"
          options={[
            {value: false, label: t('import.preview.showAll')},
            {value: true, label: t('import.preview.showIncomplete')},
          ]}
          value={showsIncompleteOnly}
          onChange={setShowsIncompleteOnly}
        />
      )}
    </>
  );

  return (
    <>
      <ListScreen
        layout="cards"
        items={
          canFilter && showsIncompleteOnly
            ? review.items.filter(item => item.status === 'incomplete')
            : review.items
        }
        getKey={({entry}) => String(entry.property.rowNumber)}
        renderItem={item => (
          <EntryCard
            item={item}
            onEdit={onEditDraft}
            onToggleExclusion={() => review.toggleExclusion(item.entry)}
          />
        )}
        header={header}
      />
      <FooterBar>
        {saveStatus === 'failed' && <Notice tone="negative" message={t('common.saveFailed')} />}
        <Button
          label={t('import.preview.confirm', {count: counts.ready})}
          disabled={counts.ready === 0}
          isLoading={saveStatus === 'saving'}
          onPress={importReadyItems}
        />
      </FooterBar>
    </>
  );
}
