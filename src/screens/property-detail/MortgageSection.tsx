import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {TextButton} from '../../components/TextButton';
import {useToast} from '../../contexts/ToastContext';
import {LIMITS} from '../../services/generated/limits';
import {MortgageCard} from './MortgageCard';
import type {EditableHoldingProps} from './types';

export function MortgageSection({holding, isReadOnly}: EditableHoldingProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useToast();
  const {positions, property} = holding;

  function openForm(mortgageId?: string): void {
    navigation.navigate('MortgageForm', {propertyId: property.id, mortgageId});
  }

  function addMortgage(): void {
    if (positions.length < LIMITS.maxMortgagesPerProperty) {
      openForm();
    } else {
      showToast(t('property.mortgages.limitReached', {limit: LIMITS.maxMortgagesPerProperty}));
    }
  }

  return (
    <>
      <SectionHeader title={t('property.mortgages.title')}>
        {!isReadOnly && <TextButton label={t('common.addMortgage')} onPress={addMortgage} />}
      </SectionHeader>
      {positions.map(position => (
        <MortgageCard
          key={position.mortgage.id}
          position={position}
          onPress={isReadOnly ? undefined : () => openForm(position.mortgage.id)}
        />
      ))}
      {positions.length === 0 && (
        <Card>
          <AppText color="textSecondary">{t('property.mortgages.none')}</AppText>
        </Card>
      )}
    </>
  );
}
