import { phoneEndpoints } from '@giaplai/core/identity/phone';
import { useEffect, useState } from 'react';
import { useVisitor } from '@/contexts/SessionContext';

/** Whether the server has an SMS gateway. Also asked before sign-in, when there is no store. */
export function useSmsOffer(): boolean {
  const { api } = useVisitor();
  const [isOffered, setOffered] = useState(false);
  useEffect(() => {
    api.call(phoneEndpoints.offer, {}).then(
      (offer) => offer.isOffered && setOffered(true),
      () => undefined,
    );
  }, [api]);
  return isOffered;
}
