import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {RecordForm} from '../../components/forms/RecordForm';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import {useRecordForm} from '../../components/forms/useRecordForm';
import {Notice} from '../../components/Notice';
import {completeDraft} from '../../domain/import/drafts';
import type {Draft, ImportEntry, MortgageDraft} from '../../domain/import/types';
import {createMortgageSchema} from '../../domain/validation/mortgageSchema';
import {createPropertySchema} from '../../domain/validation/propertySchema';
import {useToday} from '../../hooks/useToday';
import {MortgageSections} from '../mortgage-form/MortgageSections';
import {formatMortgageValues} from '../mortgage-form/mortgageValues';
import {PropertySections} from '../property-form/PropertySections';
import {toPropertyValues} from '../property-form/propertyValues';
import {describeProblem} from './importText';

/** The part of an entry that the user edits: one mortgage, or else the property. */
export interface DraftSelection {
  entry: ImportEntry;
  mortgage?: MortgageDraft;
}

interface DraftFormProps<Values extends FieldValues, Fields> extends PropsWithChildren {
  draft: Draft<Values, Fields>;
  schema: z.ZodType<Fields, Values>;
  onComplete(draft: Draft<Values, Fields>): void;
  onClose(): void;
}

function DraftForm<Values extends FieldValues, Fields>({
  draft,
  schema,
  onComplete,
  onClose,
  children,
}: DraftFormProps<Values, Fields>): ReactElement {
  const {t} = useTranslation();
  const form = useRecordForm(schema, draft.values);
  const {trigger} = form;
  useLeaveGuard(form.formState.isDirty, onClose);

  useEffect(() => {
    void trigger();
  }, [trigger]);

  function submitFields(fields: Fields): void {
    onComplete(completeDraft(draft, form.getValues(), fields));
    onClose();
  }

  return (
    <RecordForm form={form} submitLabel={t('common.done')} onSubmit={submitFields}>
      {draft.problems.length > 0 && (
        <Notice
          tone="warning"
          icon="table-alert"
          message={draft.problems.map(problem => describeProblem(t, problem)).join('\n')}
        />
      )}
      {children}
    </RecordForm>
  );
}

interface DraftStepProps {
  selection: DraftSelection;
  onChange(entry: ImportEntry): void;
  onClose(): void;
}

/** Edits an imported property or mortgage with the fields of its usual form. */
export function DraftStep({
  selection: {entry, mortgage},
  onChange,
  onClose,
}: DraftStepProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();

  function removeMortgage(): void {
    onChange({...entry, mortgages: entry.mortgages.filter(draft => draft !== mortgage)});
    onClose();
  }

  if (mortgage) {
    return (
      <DraftForm
        draft={{...mortgage, values: formatMortgageValues(mortgage.values)}}
        schema={createMortgageSchema(today)}
        onComplete={completed =>
          onChange({
            ...entry,
            mortgages: entry.mortgages.map(draft => (draft === mortgage ? completed : draft)),
          })
        }
        onClose={onClose}>
        <AppText color="textSecondary" align="center" numberOfLines={2}>
          {entry.property.values.addressLine}
        </AppText>
        <MortgageSections />
        <Button
          variant="secondary"
          label={t('import.entry.removeMortgage')}
          onPress={removeMortgage}
        />
      </DraftForm>
    );
  }
  return (
    <DraftForm
      draft={{...entry.property, values: toPropertyValues(entry.property.values)}}
      schema={createPropertySchema(today)}
      onComplete={property => onChange({...entry, property})}
      onClose={onClose}>
      <PropertySections />
    </DraftForm>
  );
}
