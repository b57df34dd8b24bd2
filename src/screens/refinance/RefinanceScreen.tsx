import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Caption} from '../../components/Caption';
import {FieldMessage} from '../../components/fields/FieldFrame';
import {PercentField} from '../../components/fields/NumberFields';
import {describeFieldError} from '../../components/forms/fieldErrors';
import {toPercentText} from '../../components/forms/formatValues';
import {IconButton} from '../../components/IconButton';
import {Columns} from '../../components/layout/Columns';
import {ListScreen} from '../../components/layout/ListScreen';
import {NoPropertiesScreen} from '../../components/NoPropertiesScreen';
import {Notice} from '../../components/Notice';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {createDecimalField, ratePctField} from '../../domain/validation/fieldSchemas';
import {useAccountState} from '../../hooks/useAccount';
import {useSaveSettings} from '../../hooks/useSaveSettings';
import {useStoredNumberInput} from '../../hooks/useStoredNumberInput';
import {useToday} from '../../hooks/useToday';
import {RefinanceCard} from './RefinanceCard';
import {RefinanceSummaryCard} from './RefinanceSummaryCard';
import {useRefinanceOptions} from './useRefinanceOptions';

const targetLtvField = createDecimalField(10, 95, 'targetLtvOutOfRange');

function RemindersButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label={t('common.screens.Reminders')}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}

export function RefinanceScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {holdings} = usePortfolio();
  const today = useToday();
  const preferences = useAccountState(state => state.preferences);
  const {savePreferences} = useSaveSettings();
  const marketRate = useStoredNumberInput<number>({
    schema: ratePctField,
    storedValue: preferences.marketRatePct,
    formatValue: toPercentText,
    onSave: marketRatePct => savePreferences({marketRatePct}),
  });
  const targetLtv = useStoredNumberInput<number>({
    schema: targetLtvField,
    storedValue: preferences.targetLtvPct,
    formatValue: toPercentText,
    onSave: targetLtvPct => savePreferences({targetLtvPct}),
  });
  const options = useRefinanceOptions(marketRate.value, targetLtv.value);
  useLayoutEffect(
    () => navigation.setOptions({headerRight: () => <RemindersButton />}),
    [navigation],
  );

  if (holdings.length === 0) {
    return (
      <NoPropertiesScreen
        title={t('refinance.empty.title')}
        message={t('refinance.empty.message')}
      />
    );
  }
  return (
    <ListScreen
      layout="cards"
      header={
        <>
          <View>
            <Columns>
              <PercentField
                label={t('refinance.marketRate')}
                fillColor="surface"
                {...marketRate.fieldProps}
                error={marketRate.fieldProps.error && describeFieldError(t, 'rateOutOfRange')}
              />
              <PercentField
                label={t('refinance.targetLtv')}
                fillColor="surface"
                {...targetLtv.fieldProps}
                error={targetLtv.fieldProps.error && describeFieldError(t, 'targetLtvOutOfRange')}
              />
            </Columns>
            <FieldMessage hint={t('refinance.marketRateHint')} />
          </View>
          {options.length > 0 ? (
            <RefinanceSummaryCard options={options} />
          ) : (
            <Notice message={t('refinance.inputsNeeded')} />
          )}
        </>
      }
      items={options}
      getKey={({holding}) => holding.property.id}
      renderItem={(option, index) => (
        <RefinanceCard option={option} rank={index + 1} today={today} />
      )}
      footer={options.length > 0 && <Caption>{t('refinance.assumptions')}</Caption>}
      hasDisclaimer
    />
  );
}
