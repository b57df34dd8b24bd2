import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {FieldMessage} from '../../components/fields/FieldFrame';
import {AmountField, PercentField} from '../../components/fields/NumberFields';
import {FormChoiceField} from '../../components/forms/FormChoiceField';
import {FormDateField} from '../../components/forms/FormDateField';
import {FormTextField} from '../../components/forms/FormTextField';
import {Stepper} from '../../components/forms/Stepper';
import {useFormField} from '../../components/forms/useFormField';
import {Columns} from '../../components/layout/Columns';
import {OWNERSHIPS} from '../../domain/ownership';
import {useToday} from '../../hooks/useToday';
import {LIMITS} from '../../services/generated/limits';
import {PostcodeField} from './PostcodeField';
import {PropertyTypeField} from './PropertyTypeField';

function BedroomsField(): ReactElement {
  const field = useFormField({name: 'bedrooms'});
  const count = /^\d+$/.test(field.value) ? Number(field.value) : null;
  return (
    <View ref={field.viewRef} collapsable={false}>
      <Stepper
        label={field.messageProps.label}
        count={count}
        maximumCount={LIMITS.maxBedrooms}
        onChange={nextCount => field.setValue(String(nextCount))}
      />
      <FieldMessage {...field.messageProps} />
    </View>
  );
}

/** The fields of a property, for a RecordForm of PropertyValues. */
export function PropertySections({
  isOwnValueSuggested = false,
}: {
  isOwnValueSuggested?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <>
      <Card title={t('forms.property.address')}>
        <FormTextField as={PostcodeField} name="postcode" nextField="addressLine" />
        <FormTextField name="addressLine" autoCapitalize="words" />
        <PropertyTypeField />
        <BedroomsField />
      </Card>

      <Card title={t('forms.property.purchase')}>
        <View>
          <Columns>
            <FormDateField name="purchaseDate" maximumDate={today} />
            <FormTextField as={AmountField} name="purchasePrice" nextField="deposit" />
            <FormTextField as={AmountField} name="deposit" nextField="purchaseCosts" />
            <FormTextField
              as={AmountField}
              name="purchaseCosts"
              placeholder="£0"
              nextField="ownershipSharePct"
            />
          </Columns>
          <FieldMessage hint={t('forms.property.purchaseHint')} />
        </View>
        <FormChoiceField
          name="ownership"
          options={OWNERSHIPS.map(value => ({value, label: t(`common.ownership.${value}`)}))}
        />
        <FormTextField
          as={PercentField}
          name="ownershipSharePct"
          hint={t('forms.property.shareHint')}
          nextField="monthlyRent"
        />
      </Card>

      <Card title={t('forms.property.letting')}>
        <View>
          <Columns>
            <FormTextField as={AmountField} name="monthlyRent" nextField="monthlyCosts" />
            <FormTextField
              as={AmountField}
              name="monthlyCosts"
              placeholder="£0"
              nextField="ownValue"
            />
          </Columns>
          <FieldMessage hint={t('forms.property.costsHint')} />
        </View>
      </Card>

      <Card title={t('forms.property.optional')}>
        <FormTextField
          as={AmountField}
          name="ownValue"
          hint={t(`forms.property.${isOwnValueSuggested ? 'suggestedValueHint' : 'ownValueHint'}`)}
          nextField="floorAreaM2"
        />
        <FormTextField
          name="floorAreaM2"
          inputMode="decimal"
          hint={t('forms.property.floorAreaHint')}
          nextField="improvementCosts"
        />
        <FormTextField
          as={AmountField}
          name="improvementCosts"
          hint={t('forms.property.improvementsHint')}
        />
      </Card>
    </>
  );
}
