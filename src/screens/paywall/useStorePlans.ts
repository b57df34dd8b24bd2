import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {PAID_TIERS} from '../../domain/plans';
import type {Billing, StorePlan} from '../../services/interfaces';

/** The stores return products in any order, and omit those that are not on sale. */
async function fetchSortedPlans(billing: Billing): Promise<StorePlan[]> {
  const plans = await billing.getPlans();
  if (plans.length === 0) {
    throw new Error('The store returned no plans');
  }
  return PAID_TIERS.flatMap(tier => plans.filter(plan => plan.tier === tier));
}

export function useStorePlans(): UseQueryResult<StorePlan[]> {
  const {billing} = useServices();
  return useQuery({queryKey: ['storePlans'], queryFn: () => fetchSortedPlans(billing)});
}
