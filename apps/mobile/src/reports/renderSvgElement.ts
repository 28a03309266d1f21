import { escape as escapeHtml } from 'html-escaper';

export function renderSvgElement(
  name: string,
  attributes: Record<string, string | number | undefined>,
  text = '',
): string {
  const markup = Object.entries(attributes).map(([key, value]) =>
    value === undefined ? '' : ` ${key}="${escapeHtml(String(value))}"`,
  );
  return `<${name}${markup.join('')}>${escapeHtml(text)}</${name}>`;
}
