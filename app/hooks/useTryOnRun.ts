import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { closeOrder, findOrder, type Order } from '../services/orders';
import { TryOnRun, type RunState } from '../services/TryOnRun';
import type { Routes } from '../types/navigation';

export function useTryOnRun(params: Routes['Generating'] = {}): RunState & { run: TryOnRun; order?: Order } {
  const [{ run, order, known }] = useState(() => {
    const order = findOrder(params.orderId);
    return { order, run: new TryOnRun(order, params.tryOnId), known: !!(order ?? params.tryOnId) };
  });

  useEffect(() => {
    if (order) closeOrder(order.id);
    void (known ? run.start() : run.cancel());
    return () => {
      // Backing out of one's own order cancels it. A job looked up in History goes on.
      if (order) run.cancel().catch(() => undefined);
      else run.stopFollowing();
    };
  }, [run, order, known]);

  return { ...useStore(run.store), run, order };
}
