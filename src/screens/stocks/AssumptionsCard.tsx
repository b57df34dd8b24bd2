import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';

const TOPICS = ['index', 'property', 'annualReturn', 'omissions'] as const;

export function AssumptionsCard({sourceName}: {sourceName: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card title={t('stocks.assumptions.title')}>
      {TOPICS.map(topic => (
        <View key={topic} accessible>
          <AppText variant="bodyStrong">{t(`stocks.assumptions.${topic}.title`)}</AppText>
          <AppText color="textSecondary">{t(`stocks.assumptions.${topic}.text`)}</AppText>
        </View>
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('stocks.assumptions.source', {sourceName})}
      </AppText>
    </Card>
  );
}
