import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useContract, type ContractQuery } from '@/store/contracts';
import { useOpenNotices } from '@/store/notices';

/**
 * A contract that the user has come to look at, which marks its notices as opened. Only arriving
 * does so: a screen left open is no evidence that anyone saw a later notice.
 */
export function useVisitedContract(id: string): ContractQuery {
  const query = useContract(id);
  const openNotices = useOpenNotices();
  const isShown = !!query.situation && query.situation.state.contract.status !== 'draft';
  useFocusEffect(
    useCallback(() => {
      // If this fails, the notices stay unread until the next visit.
      if (isShown) openNotices({ contractId: id }).catch(() => undefined);
    }, [id, isShown, openNotices]),
  );
  return query;
}
