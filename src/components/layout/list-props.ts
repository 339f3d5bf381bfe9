/** FlashList's `maintainVisibleContentPosition`: an inserted or moved item does not scroll the list. */
export const FIXED_SCROLL_POSITION = { disabled: true };
