import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/layout/Row';
import {TextButton} from '../../components/TextButton';
import {spacing} from '../../constants/theme';
import {useConfirmation} from '../../contexts/ConfirmationContext';
import {useToast} from '../../contexts/ToastContext';
import {getLowestTierForPropertyCount} from '../../domain/plans';
import {useAccountActions, useAccountState} from '../../hooks/useAccount';
import {useEntitlement} from '../../hooks/useEntitlement';
import type {UnsyncedChange} from '../../services/account/types';
import {LIMITS} from '../../services/generated/limits';
import {getRefusalReason, REMEDY_BY_REASON} from './refusalReason';

interface RefusalDetailsProps {
  change: UnsyncedChange;
  title: string;
  /** Set when `change` is to a mortgage. */
  mortgagedPropertyId?: string;
}

/** Why the server refused `change`, with buttons to fix or discard it. */
export function RefusalDetails({
  change,
  title,
  mortgagedPropertyId,
}: RefusalDetailsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useToast();
  const requestConfirmation = useConfirmation();
  const {discardChange} = useAccountActions();
  const {tier} = useEntitlement();
  const propertyCount = useAccountState(state => state.properties.length);
  const isPropertyRefused = useAccountState(state =>
    state.unsyncedChanges.some(
      ({recordId, syncStatus}) => recordId === mortgagedPropertyId && syncStatus === 'refused',
    ),
  );
  const reason = getRefusalReason(change, isPropertyRefused);
  const remedy = REMEDY_BY_REASON[reason];

  function openPaywall(): void {
    if (tier === 'none') {
      navigation.navigate('Paywall', undefined, {pop: true});
    } else {
      navigation.navigate('Upgrade', {requiredTier: getLowestTierForPropertyCount(propertyCount)});
    }
  }

  function openForm(): void {
    if (mortgagedPropertyId !== undefined) {
      navigation.navigate('MortgageForm', {
        propertyId: mortgagedPropertyId,
        mortgageId: change.recordId,
      });
    } else if (change.recordType === 'property') {
      navigation.navigate('PropertyForm', {propertyId: change.recordId});
    } else {
      navigation.navigate('Tax');
    }
  }

  async function confirmDiscard(): Promise<void> {
    const messageKey =
      change.isNew && change.recordType !== 'profile' ? change.recordType : 'revert';
    const isConfirmed = await requestConfirmation({
      title: t('sync.change.discardTitle'),
      message: t(`sync.change.discardMessages.${messageKey}`, {label: title}),
      confirmLabel: t('sync.change.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardChange(change).catch(() => showToast(t('common.saveFailed'), 'negative'));
    }
  }

  return (
    <>
      <AppText>{t(`sync.reasons.${reason}`, {limit: LIMITS.maxMortgagesPerProperty})}</AppText>
      <Row isWrapping style={styles.actions}>
        {remedy === 'upgrade' && (
          <TextButton label={t('sync.change.upgrade')} onPress={openPaywall} />
        )}
        {remedy === 'edit' && tier !== 'none' && (
          <TextButton
            label={t('sync.change.edit')}
            accessibilityLabel={t('sync.change.editLabel', {label: title})}
            onPress={openForm}
          />
        )}
        <TextButton
          label={t('sync.change.discard')}
          accessibilityLabel={t('sync.change.discardLabel', {label: title})}
          color="negative"
          onPress={confirmDiscard}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {justifyContent: 'flex-end', columnGap: spacing.xl},
});
