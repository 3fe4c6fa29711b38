/** Markup that is safe to embed. Only the `html` tag makes it. */
export interface Html {
  readonly markup: string;
}

export type HtmlContent = Html | string | false | null | undefined | readonly HtmlContent[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderContent(content: HtmlContent): string {
  if (!content) return '';
  if (typeof content === 'string') return escapeText(content);
  return 'markup' in content ? content.markup : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderContent(contents[index])).join(''),
  };
}
