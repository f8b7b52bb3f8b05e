const FRAME_ID = 'print-frame';

const loadFrame = (markup) =>
  new Promise((resolve) => {
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    // Without allow-scripts, nothing in the printed document can run.
    frame.sandbox = 'allow-same-origin allow-modals';
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = markup;
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });

/** Opens the browser's print dialog for `html`, where it can be printed or saved as a PDF. */
export const sharePdf = async ({ html, fileName, signal }) => {
  // Not every browser fires afterprint in a sandboxed frame.
  document.getElementById(FRAME_ID)?.remove();
  const frame = await loadFrame(String(html));
  if (signal?.aborted) {
    frame.remove();
    return;
  }
  frame.contentDocument.title = fileName.replace(/\.pdf$/, '');
  frame.contentWindow.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow.print();
};
