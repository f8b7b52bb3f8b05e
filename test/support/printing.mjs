import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { chromium } from '@playwright/test';
import { LAUNCH_OPTIONS } from './chromium.mjs';

const PDFJS_PATH = createRequire(import.meta.url).resolve('unpdf/pdfjs');
const POINTS_PER_INCH = 72;

// Runs in the page. A capturing listener sees the frame's load event before the app does.
const interceptFramePrint = () => {
  window.printedHtml = null;
  const replacePrint = ({ target }) => {
    if (target.tagName !== 'IFRAME') return;
    target.contentWindow.print = () => {
      window.printedHtml = target.srcdoc;
    };
  };
  document.addEventListener('load', replacePrint, { capture: true });
};

/** Calls `startPrinting`, and resolves to the HTML that the app in `page` sends to the print dialog. */
const capturePrintedHtml = async (page, startPrinting) => {
  await page.evaluate(interceptFramePrint);
  await startPrinting();
  return (await page.waitForFunction(() => window.printedHtml)).jsonValue();
};

/** Like `capturePrintedHtml`, but resolves to the bytes of the PDF that Chromium prints from that HTML. */
export const capturePrintedPdf = async (page, startPrinting, { format = 'Letter' } = {}) => {
  const html = await capturePrintedHtml(page, startPrinting);
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ format });
  await printPage.close();
  return pdf;
};

// Runs in the page.
const loadPdfDocument = async ({ pdfjsSource, data }) => {
  const pdfjs = await import(URL.createObjectURL(new Blob([pdfjsSource], { type: 'text/javascript' })));
  return pdfjs.getDocument({ data }).promise;
};

// PDF.js runs in Chromium, because it needs language features that Node 20 lacks.
const evaluateOnPdf = async (pdf, pageFunction, argument) => {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    const pdfjsSource = await readFile(PDFJS_PATH, 'utf8');
    const pdfDocument = await page.evaluateHandle(loadPdfDocument, { pdfjsSource, data: new Uint8Array(pdf) });
    return await pdfDocument.evaluate(pageFunction, argument);
  } finally {
    await browser.close();
  }
};

/** Resolves to the text of each page of `pdf`. */
export const extractPageTexts = (pdf) =>
  evaluateOnPdf(pdf, async (pdfDocument) => {
    const pageTexts = [];
    for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber += 1) {
      const { items } = await (await pdfDocument.getPage(pageNumber)).getTextContent();
      pageTexts.push(items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''));
    }
    return pageTexts;
  });

// Runs in the page.
const renderToDataUrl = async (pdfDocument, { pageNumber, scale }) => {
  const pdfPage = await pdfDocument.getPage(pageNumber);
  const viewport = pdfPage.getViewport({ scale });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  await pdfPage.render({ canvas, viewport }).promise;
  return canvas.toDataURL();
};

/** Resolves to one page of `pdf` as a PNG buffer. */
export const renderPdfPage = async (pdf, { pageNumber = 1, dotsPerInch = 150 } = {}) => {
  const dataUrl = await evaluateOnPdf(pdf, renderToDataUrl, { pageNumber, scale: dotsPerInch / POINTS_PER_INCH });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
};
