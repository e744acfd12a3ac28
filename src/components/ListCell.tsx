/** A list's `CellRendererComponent`. On a phone FlashList's own will do. */
export const ListCell = undefined;
