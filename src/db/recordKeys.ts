/** "Delete all guides" removes every key under this prefix. */
export const LIBRARY_PREFIX = 'library/';

export const RECORD_KEYS = {
  installId: 'installId',
  settings: 'settings',
  entitlement: 'entitlement',
  pendingBillingPage: 'pendingBillingPage',
  draft: 'draft',
  bookmark: `${LIBRARY_PREFIX}bookmark`,
  guideOrder: `${LIBRARY_PREFIX}order`,
  openGoals: `${LIBRARY_PREFIX}openGoals`,
  guide: (id: string) => `${LIBRARY_PREFIX}guide/${id}`,
  goal: (id: string) => `${LIBRARY_PREFIX}goal/${id}`,
  guidesOfImage: (hash: string) => `${LIBRARY_PREFIX}image/${hash}`,
};
