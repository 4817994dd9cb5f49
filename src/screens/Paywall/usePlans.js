import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { selectIsOnline } from '../../store/network';

/**
 * Loads the store's plans, again after `reloadPlans()` or a change of connection. `plansById` is null
 * while loading, and empty if the store is unavailable.
 */
export function usePlans() {
  const { billing } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [plansById, setPlansById] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    billing
      .getPlans()
      .catch(() => [])
      .then(plans => {
        if (isCurrent) {
          setPlansById(
            Object.fromEntries(plans.map(plan => [plan.planId, plan])),
          );
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, attemptCount]);

  function reloadPlans() {
    setPlansById(null);
    setAttemptCount(attemptCount + 1);
  }
  return { plansById, reloadPlans };
}
