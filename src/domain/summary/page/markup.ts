/** HTML that is safe to place in a page. Only `markup` makes it. */
export interface Markup {
  readonly html: string;
}

type Part = Markup | string | number | null | undefined | false | readonly Part[];

function htmlOf(part: Part): string {
  if (part === null || part === undefined || part === false) return '';
  if (typeof part !== 'object') return String(part).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return 'html' in part ? part.html : part.map(htmlOf).join('');
}

/** A template in which every string is escaped, so that text can't be forgotten and become a tag. */
export function markup(template: TemplateStringsArray, ...parts: Part[]): Markup {
  return { html: template.map((literal, index) => literal + htmlOf(parts[index])).join('') };
}
