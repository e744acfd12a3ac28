/** Files that libraries would fetch from a CDN, by the path at which the app serves them itself. */
export const SERVED_FILES: Record<string, string> = {
  'index.html': 'scripts/web/index.html',
};
