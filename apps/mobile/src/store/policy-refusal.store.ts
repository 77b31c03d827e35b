import { create } from 'zustand';

const usePolicyRefusalStore = create<{ refusalCount: number }>(() => ({ refusalCount: 0 }));

/** Records that the API refused a request because the member has not accepted the latest policy. */
export function recordPolicyRefusal(): void {
  usePolicyRefusalStore.setState(({ refusalCount }) => ({ refusalCount: refusalCount + 1 }));
}

export function usePolicyRefusalCount(): number {
  return usePolicyRefusalStore((state) => state.refusalCount);
}
