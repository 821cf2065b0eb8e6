/** Trusted markup. Only the `html` template creates it, so user text can never pass for it. */
export type Html = { readonly markup: string };

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** Escapes each interpolated string. False, null and undefined render nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  // Indentation would be most of a large report.
  const parts = literals.map(
    (literal, index) => literal.replace(/\n\s+/g, '\n') + toMarkup(values[index]),
  );
  return { markup: parts.join('') };
}
