import type {TFunction} from 'i18next';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SelectField} from '../../components/fields/SelectField';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import {FormScreen} from '../../components/layout/FormScreen';
import {Notice} from '../../components/Notice';
import {
  assignColumn,
  COLUMNS,
  findContestedColumns,
  type Column,
} from '../../domain/import/columns';
import type {Sheet} from '../../domain/import/sheet';
import {truncateCell} from './importText';
import type {ImportReviewState} from './useImportReview';

interface ColumnsStepProps {
  sheet: Sheet;
  review: ImportReviewState;
  onBack(): void;
  onClose(): void;
}

function getColumnLabel(t: TFunction, column: Column): string {
  return column === 'depositPct' || column === 'annualRent' || column === 'remainingTermYears'
    ? t(`import.columns.labels.${column}`)
    : t(`forms.labels.${column}`);
}

export function ColumnsStep({sheet, review, onBack, onClose}: ColumnsStepProps): ReactElement {
  const {t} = useTranslation();
  const [mapping, setMapping] = useState(review.mapping);
  const isChanged = mapping !== review.mapping;
  useLeaveGuard(isChanged, onBack);

  const hasAddressColumn = mapping.includes('addressLine');
  const undecidedColumns = findContestedColumns(sheet.headers).filter(
    column => !mapping.includes(column),
  );
  const options = [
    {value: null, label: t('import.columns.ignored')},
    ...COLUMNS.map(column => ({value: column, label: getColumnLabel(t, column)})),
  ];

  function confirmMapping(): void {
    review.applyMapping(mapping);
    onClose();
  }

  const footer = (
    <>
      {!hasAddressColumn && <Notice tone="warning" message={t('import.columns.addressMissing')} />}
      {isChanged && review.hasEdits && (
        <Notice tone="warning" message={t('import.columns.resetsEdits')} />
      )}
      <Button
        label={t('import.columns.confirm')}
        disabled={!hasAddressColumn}
        onPress={confirmMapping}
      />
    </>
  );

  return (
    <FormScreen footer={footer}>
      {undecidedColumns.length > 0 && (
        <Notice
          tone="warning"
          message={t('import.columns.contested', {
            columns: undecidedColumns.map(column => getColumnLabel(t, column)).join(', '),
          })}
        />
      )}
      <Card>
        <AppText color="textSecondary">{t('import.columns.message')}</AppText>
        {sheet.headers.map((header, index) => {
          const exampleCell = sheet.rows.find(row => row.cells[index])?.cells[index];
          if (!header && !exampleCell) {
            return null;
          }
          return (
            <SelectField
              key={index}
              label={truncateCell(header) || t('import.columns.unnamed', {number: index + 1})}
              hint={exampleCell && t('import.columns.example', {cell: truncateCell(exampleCell)})}
              options={options}
              value={mapping[index] ?? null}
              onChange={column => setMapping(assignColumn(mapping, index, column))}
            />
          );
        })}
      </Card>
    </FormScreen>
  );
}
