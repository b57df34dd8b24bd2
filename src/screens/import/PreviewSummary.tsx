import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PlanLimitNotice} from '../../components/PlanLimitNotice';
import {ResultCard} from '../../components/ResultCard';
import {RowGroup} from '../../components/RowGroup';
import type {EntryStatus} from '../../domain/import/preview';
import {useAccountState} from '../../hooks/useAccount';
import {useEntitlement} from '../../hooks/useEntitlement';
import type {ImportFile} from './FileStep';
import {listItems, truncateCell} from './importText';
import type {ImportReviewState} from './useImportReview';

const OMITTED_STATUSES = ['incomplete', 'duplicate', 'overLimit', 'excluded'] as const;
const SKIP_REASONS = ['notProperty', 'repeated'] as const;

interface PreviewSummaryProps {
  file: ImportFile;
  review: ImportReviewState;
  counts: Record<EntryStatus, number>;
  onEditColumns(): void;
}

export function PreviewSummary({
  file,
  review,
  counts,
  onEditColumns,
}: PreviewSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {tier, propertyLimit} = useEntitlement();
  const savedPropertyCount = useAccountState(state => state.properties.length);
  const omittedCountTexts = OMITTED_STATUSES.filter(status => counts[status] > 0).map(status =>
    t(`import.preview.${status}Count`, {count: counts[status]}),
  );
  const matchedCount = review.mapping.filter(Boolean).length;
  const ignoredHeaders = file.sheet.headers
    .filter((header, index) => header && !review.mapping[index])
    .map(truncateCell);

  return (
    <>
      <ResultCard
        label={t('import.preview.readyLabel', {fileName: truncateCell(file.fileName)})}
        value={t('common.propertyCount', {count: counts.ready})}
        detail={omittedCountTexts.join(' · ') || t('import.preview.nothingSaved')}
      />
      {counts.overLimit > 0 && (
        <PlanLimitNotice
          message={t('import.preview.planLimit', {
            plan: t(`common.tiers.${tier}`),
            limit: propertyLimit,
          })}
          requiredPropertyCount={
            savedPropertyCount + counts.ready + counts.overLimit + counts.incomplete
          }
        />
      )}
      <RowGroup>
        <ListRow
          icon="table-column"
          title={t('import.preview.columnsTitle', {
            matchedCount,
            columnCount: matchedCount + ignoredHeaders.length,
          })}
          subtitle={
            ignoredHeaders.length > 0
              ? t('import.preview.ignoredColumns', {headers: listItems(t, ignoredHeaders)})
              : undefined
          }
          onPress={onEditColumns}
        />
      </RowGroup>
      {SKIP_REASONS.map(reason => {
        const rowNumbers = review.skippedRows
          .filter(row => row.reason === reason)
          .map(row => row.rowNumber);
        return (
          rowNumbers.length > 0 && (
            <Notice
              key={reason}
              message={t(`import.preview.${reason}`, {
                count: rowNumbers.length,
                rows: listItems(t, rowNumbers),
              })}
            />
          )
        );
      })}
    </>
  );
}
