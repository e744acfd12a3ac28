/** In points, of which an inch has 72. */
export const A4 = { width: 595, height: 842 };
export const MARGIN = 36;

/** Android and browsers take the margins from the page's own style. */
export function withPageRule(html: string): string {
  return html.replace('</head>', `<style>@page { size: A4; margin: ${MARGIN}pt; }</style></head>`);
}
