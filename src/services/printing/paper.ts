/** In points, of which an inch has 72. */
export const A4 = { width: 595, height: 842 };
export const MARGIN = 36;

/** Android and browsers take the margins from the page's own style. */
export function withPageRule(html: string): string {
  return html.replace('</head>', `<style>@page { size: A4; margin: ${MARGIN}pt; }</style></head>`);
}

/** WebKit prints a CSS pixel as 0.8 points, and Chromium as 0.75. */
const WEBKIT_SCALE = 0.75 / 0.8;

/** Makes the page as large on iOS's paper as on any other, so that the same rows fit on it. */
export function withWebKitScale(html: string): string {
  return html.replace('</head>', `<style>html { font-size: ${10 * WEBKIT_SCALE}pt; }</style></head>`);
}
