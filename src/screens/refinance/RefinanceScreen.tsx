import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {PercentField} from '../../components/fields/NumberFields';
import {IconButton} from '../../components/IconButton';
import {Columns} from '../../components/layout/Columns';
import {ListScreen} from '../../components/layout/ListScreen';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {NoPropertiesState} from '../../components/NoPropertiesState';
import {Notice} from '../../components/Notice';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {useToday} from '../../hooks/useToday';
import {LIMITS} from '../../services/generated/limits';
import {RefinanceCard} from './RefinanceCard';
import {RefinanceSummaryCard} from './RefinanceSummaryCard';
import {usePercentPreference} from './usePercentPreference';
import {useRefinanceOptions} from './useRefinanceOptions';

const MIN_TARGET_LTV_PCT = 10;
const MAX_TARGET_LTV_PCT = 95;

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
  const {t} = useTranslation('translation', {keyPrefix: 'refinance'});
  const navigation = useNavigation();
  const {holdings} = usePortfolio();
  const today = useToday();
  const marketRate = usePercentPreference('marketRatePct', 0, LIMITS.maxRatePct);
  const targetLtv = usePercentPreference('targetLtvPct', MIN_TARGET_LTV_PCT, MAX_TARGET_LTV_PCT);
  const options = useRefinanceOptions(marketRate.value, targetLtv.value);
  useLayoutEffect(
    () => navigation.setOptions({headerRight: () => <RemindersButton />}),
    [navigation],
  );

  if (holdings.length === 0) {
    return (
      <ScrollScreen>
        <NoPropertiesState title={t('empty.title')} message={t('empty.message')} />
      </ScrollScreen>
    );
  }
  return (
    <ListScreen
      layout="cards"
      header={
        <>
          <Columns>
            <PercentField
              label={t('marketRate')}
              fillColor="surface"
              value={marketRate.text}
              error={marketRate.error}
              onChangeText={marketRate.changeText}
            />
            <PercentField
              label={t('targetLtv')}
              fillColor="surface"
              value={targetLtv.text}
              error={targetLtv.error}
              onChangeText={targetLtv.changeText}
            />
          </Columns>
          {options.length > 0 ? (
            <RefinanceSummaryCard options={options} />
          ) : (
            <Notice message={t('inputsNeeded')} />
          )}
        </>
      }
      items={options}
      getKey={({holding}) => holding.property.id}
      renderItem={(option, index) => (
        <RefinanceCard option={option} rank={index + 1} today={today} />
      )}
      footer={
        options.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('assumptions')}
          </AppText>
        )
      }
      hasDisclaimer
    />
  );
}
