// The HTML of printed pages.
import i18next from 'i18next';

export const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** An element that holds plain text. */
export const element = (tag: string, text: string): string => `<${tag}>${escapeHtml(text)}</${tag}>`;

interface Page {
  /** Plain text. It names a saved PDF, so it must hold no label or name. */
  title: string;
  css: string;
  body: string;
}

/** A whole page in the app's language and direction. It has no margin, so a browser adds no header or footer. */
export const htmlPage = ({ title, css, body }: Page): string =>
  `<!doctype html><html lang="${i18next.language}" dir="${i18next.dir()}"><head><meta charset="utf-8">
${element('title', title)}
<style>
@page { margin: 0 }
${css}
</style></head><body>${body}</body></html>`;
