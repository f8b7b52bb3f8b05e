import { extractText, renderPageAsImage } from 'unpdf';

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
export const capturePrintedHtml = async (page, startPrinting) => {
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

/** Resolves to the text of each page of `pdf`. */
export const extractPageTexts = async (pdf) => (await extractText(new Uint8Array(pdf))).text;

/** Resolves to one page of `pdf` as a PNG buffer. */
export const renderPdfPage = async (pdf, { pageNumber = 1, dotsPerInch = 150 } = {}) =>
  Buffer.from(
    await renderPageAsImage(new Uint8Array(pdf), pageNumber, {
      canvasImport: () => import('@napi-rs/canvas'),
      scale: dotsPerInch / POINTS_PER_INCH,
    }),
  );
