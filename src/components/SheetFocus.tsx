/** A phone's screen reader stays inside a modal view by itself. */
export function SheetFocus(): null {
  return null;
}
