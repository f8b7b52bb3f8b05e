import { PAGE_MARGIN_POINTS } from '../config/print';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

// Not exported, so only the `html` tag can mark text as markup.
class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }

  toString() {
    return this.markup;
  }
}

const renderValue = (value) => {
  if (value instanceof HtmlFragment) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
};

/**
 * A template tag that escapes every interpolated value, except its own results. Arrays are concatenated; null,
 * undefined and false render nothing. An interpolated attribute value must be quoted.
 */
export const html = (strings, ...values) =>
  new HtmlFragment(strings.map((string, index) => string + renderValue(values[index])).join(''));

/** Returns a complete document for `sharePdf`. `head` (such as a style element) and `body` are `html` fragments. */
export const renderPrintDocument = ({ title, head, body }) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          @page {
            margin: ${PAGE_MARGIN_POINTS}pt;
          }
          body {
            margin: 0;
            font-family: Helvetica, Roboto, Arial, sans-serif;
            -webkit-print-color-adjust: exact;
            print-color-adjust: exact;
          }
        </style>
        ${head}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
