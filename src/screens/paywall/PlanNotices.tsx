import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useServices} from '../../contexts/ServicesContext';
import {getReadOnlyPropertyIds} from '../../domain/plans';
import type {PaidTier} from '../../domain/types';
import {useAccountState} from '../../hooks/useAccount';

const MAX_LISTED_ADDRESS_COUNT = 3;

/** Names the properties that `tier` would make read-only. */
export function ReadOnlyWarning({tier}: {tier: PaidTier}): ReactElement | null {
  const {t} = useTranslation();
  const properties = useAccountState(state => state.properties);
  const readOnlyIds = getReadOnlyPropertyIds(properties, tier);
  if (readOnlyIds.size === 0) {
    return null;
  }

  const listedAddresses = properties
    .filter(property => readOnlyIds.has(property.id))
    .slice(0, MAX_LISTED_ADDRESS_COUNT)
    .map(property => property.addressLine)
    .join('; ');
  const unlistedCount = readOnlyIds.size - MAX_LISTED_ADDRESS_COUNT;
  const addresses =
    unlistedCount > 0
      ? t('paywall.moreAddresses', {addresses: listedAddresses, count: unlistedCount})
      : listedAddresses;
  const plan = t(`common.tiers.${tier}`);
  return (
    <Notice
      tone="warning"
      icon="lock-outline"
      message={t('paywall.readOnlyWarning', {count: readOnlyIds.size, plan, addresses})}
    />
  );
}

/** A purchase cannot replace a subscription that another store account holds. */
export function OtherStoreAccountNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {billing} = useServices();
  const {data: currentReceipt} = useQuery({
    queryKey: ['currentReceipt'],
    queryFn: () => billing.current(),
  });
  return currentReceipt === null ? <Notice message={t('paywall.otherStoreAccount')} /> : null;
}
