import { getZonedDateTime } from '@mendward/domain';
import { html, renderPrintDocument } from '../../utils/html';

// A style element decodes no HTML entities, so text in it needs CSS escapes.
const escapeCssString = (text) => text.replace(/\W/gu, (character) => `\\${character.codePointAt(0).toString(16)} `);

const renderStyles = (colors, footerText) =>
  html`<style>
    @page {
      font-family: Helvetica, Roboto, Arial, sans-serif;
      font-size: 8pt;
      color: ${colors.textQuiet};
      @bottom-left {
        content: '${escapeCssString(footerText)}';
      }
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        width: 80pt;
      }
    }
    body {
      color: ${colors.text};
      font-size: 9pt;
      line-height: 1.35;
      overflow-wrap: anywhere;
    }
    header {
      padding-bottom: 8pt;
      border-bottom: 2pt solid ${colors.primary};
    }
    header div {
      display: flex;
      justify-content: space-between;
      align-items: baseline;
      gap: 16pt;
    }
    .company {
      color: ${colors.primary};
      font-size: 12pt;
      font-weight: bold;
    }
    .subtitle {
      font-size: 12pt;
    }
    h1 {
      margin: 8pt 0 0;
      font-size: 21pt;
    }
    h2 {
      margin: 15pt 0 5pt;
      font-size: 12pt;
      break-after: avoid;
    }
    p {
      margin: 0;
    }
    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
    }
    tr,
    .unbroken {
      break-inside: avoid;
    }
    th,
    td {
      box-sizing: border-box;
      padding: 4pt;
      border-bottom: 0.5pt solid ${colors.border};
      text-align: left;
      vertical-align: top;
    }
    th {
      background: ${colors.border};
      font-size: 8pt;
      vertical-align: bottom;
    }
    dl {
      display: grid;
      grid-template-columns: repeat(3, 1fr);
      gap: 7pt 12pt;
      margin: 0;
    }
    dd {
      margin: 0;
      font-weight: bold;
    }
    dt,
    .quiet {
      color: ${colors.textSecondary};
      font-size: 8pt;
    }
    .numeric {
      text-align: right;
    }
    .multiline {
      white-space: pre-wrap;
    }
    .danger {
      color: ${colors.danger};
      font-weight: bold;
    }
    .notice {
      margin-top: 8pt;
      color: ${colors.warning};
      font-weight: bold;
    }
    footer {
      margin-top: 15pt;
      break-inside: avoid;
    }
  </style>`;

/** Returns a document under the company's letterhead, issued at `now`. `colors` is a theme's palette. */
export const renderLetterhead = ({ organizationName, title, subtitle, now, timeZone, colors, head, body }) => {
  const fullTitle = `${title}: ${subtitle}`;
  return renderPrintDocument({
    title: fullTitle,
    head: [renderStyles(colors, fullTitle), head],
    body: html`<header>
        <div>
          <span class="company">${organizationName}</span>
          <span class="quiet numeric">Issued ${getZonedDateTime(now, timeZone)}</span>
        </div>
        <h1>${title}</h1>
        <p class="subtitle">${subtitle}</p>
      </header>
      ${body}`,
  });
};
