import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {MissingRecordState} from '../../components/forms/MissingRecordState';
import {RecordForm} from '../../components/forms/RecordForm';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PlanLimitNotice} from '../../components/PlanLimitNotice';
import {RowGroup} from '../../components/RowGroup';
import {getEditableBalance} from '../../domain/validation/mortgageEdit';
import {useAccountState} from '../../hooks/useAccount';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/routeTypes';
import {LIMITS} from '../../services/generated/limits';
import {formatDate, formatPounds} from '../../utils/format';
import {MortgageSections} from './MortgageSections';
import {useMortgageEditor, type SaveBlocker} from './useMortgageEditor';

function SaveBlockerNotice({saveBlocker}: {saveBlocker: SaveBlocker}): ReactElement {
  const {t} = useTranslation();
  const propertyCount = useAccountState(state => state.properties.length);
  return saveBlocker === 'readOnly' ? (
    <PlanLimitNotice message={t('forms.readOnly')} requiredPropertyCount={propertyCount} />
  ) : (
    <Notice
      tone="warning"
      message={t(`forms.mortgage.${saveBlocker}`, {limit: LIMITS.maxMortgagesPerProperty})}
    />
  );
}

export function MortgageFormScreen({route}: ScreenProps<'MortgageForm'>): ReactElement {
  const {propertyId, mortgageId} = route.params;
  const {t} = useTranslation();
  const today = useToday();
  const {form, property, mortgage, isDeletedElsewhere, saveBlocker, saveTerms, confirmDeletion} =
    useMortgageEditor(propertyId, mortgageId);

  if (!property) {
    return <MissingRecordState recordType="property" />;
  }
  if (mortgageId !== undefined && !mortgage) {
    return <MissingRecordState recordType="mortgage" />;
  }

  const balanceHint =
    mortgage && getEditableBalance(mortgage, today) !== mortgage.balance
      ? t('forms.mortgage.amortisedBalanceHint', {
          balance: formatPounds(mortgage.balance),
          date: formatDate(mortgage.balanceDate),
        })
      : undefined;
  const notice = saveBlocker ? (
    <SaveBlockerNotice saveBlocker={saveBlocker} />
  ) : (
    isDeletedElsewhere && <Notice tone="warning" message={t('forms.mortgage.deletedElsewhere')} />
  );

  return (
    <RecordForm
      form={form}
      submitLabel={t(isDeletedElsewhere ? 'forms.mortgage.saveAsNew' : 'forms.mortgage.save')}
      onSubmit={saveTerms}
      notice={notice}
      isBlocked={saveBlocker !== null}>
      <AppText
        color="textSecondary"
        align="center">{`${property.addressLine}, ${property.postcode}`}</AppText>
      <MortgageSections balanceHint={balanceHint} />
      {mortgage && !isDeletedElsewhere && (
        <RowGroup>
          <ListRow
            icon="trash-can-outline"
            tone="negative"
            title={t('forms.mortgage.delete')}
            titleColor="negative"
            hasChevron={false}
            onPress={confirmDeletion}
          />
        </RowGroup>
      )}
    </RecordForm>
  );
}
