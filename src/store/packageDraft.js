import { createPersistentStore } from './createStore';

/** The package that is being built, or null. It names no traveller. See screens/Packages/draft.js. */
export const usePackageDraftStore = createPersistentStore('packageDraft', set => ({
  draft: null,
  // The package that was held from the draft as it stands.
  heldPackageId: null,
  saveDraft: draft => set({ draft, heldPackageId: null }),
  markHeld: packageId => set({ heldPackageId: packageId }),
  discardPaidDraft: groupId =>
    set(state => (state.heldPackageId === groupId ? { draft: null, heldPackageId: null } : {})),
}));
