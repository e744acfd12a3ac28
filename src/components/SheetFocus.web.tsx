import type { ReactElement } from 'react';

function holdFocus(marker: HTMLElement): () => void {
  const sheet = marker.closest<HTMLElement>('[role="dialog"]')!;
  const opener = document.activeElement as HTMLElement | null;

  const wrapTab = (event: KeyboardEvent): void => {
    if (event.key !== 'Tab') return;
    const stops = [...sheet.querySelectorAll<HTMLElement>('[tabindex="0"]')];
    if (event.shiftKey) stops.reverse();
    const at = stops.indexOf(document.activeElement as HTMLElement);
    event.preventDefault();
    stops[(at + 1) % stops.length]?.focus();
  };

  sheet.tabIndex = -1;
  sheet.style.outline = 'none';
  sheet.focus({ preventScroll: true });
  document.addEventListener('keydown', wrapTab);
  return () => {
    document.removeEventListener('keydown', wrapTab);
    opener?.focus({ preventScroll: true });
  };
}

/** Inside a sheet, takes the keyboard's focus, keeps Tab within the sheet, and hands the focus back on closing. */
export function SheetFocus(): ReactElement {
  return <span hidden ref={holdFocus} />;
}
