import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {toAmountText} from '../../components/forms/formatValues';
import {MissingRecordState} from '../../components/forms/MissingRecordState';
import {RecordForm} from '../../components/forms/RecordForm';
import {useLastDefined} from '../../components/forms/useLastDefined';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import {useRecordForm} from '../../components/forms/useRecordForm';
import {Notice} from '../../components/Notice';
import {PlanLimitNotice} from '../../components/PlanLimitNotice';
import {roundToPounds} from '../../domain/rounding';
import type {PropertyFields} from '../../domain/types';
import {createPropertySchema} from '../../domain/validation/propertySchema';
import {useAccountActions, useAccountState} from '../../hooks/useAccount';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/routeTypes';
import {PropertySections} from './PropertySections';
import {NEW_PROPERTY_VALUES, toPropertyValues} from './propertyValues';

export function PropertyFormScreen({navigation, route}: ScreenProps<'PropertyForm'>): ReactElement {
  const {propertyId, focusedField, suggestedOwnValue} = route.params ?? {};
  const {t} = useTranslation();
  const today = useToday();
  const {saveProperty} = useAccountActions();
  const {propertyLimit, readOnlyPropertyIds} = useEntitlement();
  const properties = useAccountState(state => state.properties);
  const savedProperty = properties.find(({id}) => id === propertyId);
  const editedProperty = useLastDefined(savedProperty);
  // One id for every attempt, so that a repeated save cannot create two properties.
  const [newPropertyId] = useState(() => createUuid());
  const [isOwnValueSuggested] = useState(
    suggestedOwnValue !== undefined && !savedProperty?.ownValue,
  );

  const schema = useMemo(() => createPropertySchema(today), [today]);
  const form = useRecordForm(
    schema,
    editedProperty ? toPropertyValues(editedProperty) : NEW_PROPERTY_VALUES,
  );
  const {setFocus, setValue} = form;
  const {allowLeaving} = useLeaveGuard(form.formState.isDirty);

  useEffect(() => {
    if (isOwnValueSuggested && suggestedOwnValue !== undefined) {
      setValue('ownValue', toAmountText(roundToPounds(suggestedOwnValue)), {shouldDirty: true});
    }
  }, [isOwnValueSuggested, setValue, suggestedOwnValue]);

  useEffect(() => {
    if (focusedField) {
      setFocus(focusedField);
    }
  }, [focusedField, setFocus]);

  async function saveFields(fields: PropertyFields): Promise<void> {
    await saveProperty(savedProperty?.id ?? newPropertyId, fields);
    allowLeaving();
    if (savedProperty) {
      navigation.goBack();
    } else {
      navigation.replace('PropertyDetail', {propertyId: newPropertyId, isNew: true});
    }
  }

  if (propertyId !== undefined && !editedProperty) {
    return <MissingRecordState recordType="property" />;
  }

  const isDeleted = editedProperty !== undefined && !savedProperty;
  const otherPropertyCount = properties.filter(
    ({id}) => id !== propertyId && id !== newPropertyId,
  ).length;
  const isBlocked = savedProperty
    ? readOnlyPropertyIds.has(savedProperty.id)
    : otherPropertyCount >= propertyLimit;
  const notice = (
    <>
      {isDeleted && <Notice tone="warning" message={t('forms.property.deletedElsewhere')} />}
      {isBlocked && (
        <PlanLimitNotice
          message={t(savedProperty ? 'forms.readOnly' : 'forms.property.planFull')}
          requiredPropertyCount={otherPropertyCount + 1}
        />
      )}
    </>
  );

  return (
    <RecordForm
      form={form}
      submitLabel={t(isDeleted ? 'forms.property.saveAsNew' : 'forms.property.save')}
      onSubmit={saveFields}
      notice={notice}
      isBlocked={isBlocked}>
      <PropertySections isOwnValueSuggested={isOwnValueSuggested} />
    </RecordForm>
  );
}
