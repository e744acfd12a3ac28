import { withPageRule } from './paper';

/** A browser can't make a file of the page, but its print dialog can. */
export async function sharePdf(_fileName: string, html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: withPageRule(html), tabIndex: -1 });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  const page = frame.contentWindow;
  if (!page) throw new Error('The page to print did not load');
  // Some browsers return from `print` before they have read the page.
  page.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  page.print();
}
