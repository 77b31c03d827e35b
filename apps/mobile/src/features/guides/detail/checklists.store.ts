import { createPersistedStore } from '@/store/persisted-store';

/** Items are stored by title, so that progress survives an editor's reordering. */
const useChecklistsStore = createPersistedStore<{ checkedTitles: Record<string, string[]> }>(
  { checkedTitles: {} },
  { name: 'guide-checklists', isPrivate: true },
);

export function useCheckedTitles(checklistKey: string): string[] {
  return useChecklistsStore((state) => state.checkedTitles[checklistKey]) ?? [];
}

export function setItemChecked(checklistKey: string, title: string, isChecked: boolean): void {
  useChecklistsStore.setState(({ checkedTitles }) => {
    const otherTitles = checkedTitles[checklistKey]?.filter((other) => other !== title) ?? [];
    return {
      checkedTitles: { ...checkedTitles, [checklistKey]: isChecked ? [...otherTitles, title] : otherTitles },
    };
  });
}
