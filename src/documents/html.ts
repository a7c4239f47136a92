/** Markup that is safe to embed. Only `html` and `createStyleElement` create it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | Html[] | string | number | false | null;

const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\n': '<br>',
};

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"\n]/g, (character) => ESCAPES[character] ?? character);
}

/** A template tag that escapes every interpolated string and keeps its line breaks. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index] ?? null)).join('') };
}

/** `styleSheet` is not escaped, so it must not contain user text. */
export function createStyleElement(styleSheet: string): Html {
  return { markup: `<style>${styleSheet}</style>` };
}
