import { createStore } from './createStore';

/**
 * What was typed in Review, kept until it is paid for, so that going back to the results loses
 * nothing. It holds passport numbers, so it is never written to the device.
 */
export const useReviewDraftStore = createStore(set => ({
  draft: null,
  paidDraft: null,
  saveDraft: draft => set({ draft }),
  // The next sale starts blank, unless the paid booking fails and the agent searches for it again.
  archiveDraft: () => set(state => ({ draft: null, paidDraft: state.draft ?? state.paidDraft })),
  restoreDraft: () => set(state => ({ draft: state.draft ?? state.paidDraft })),
}));
