const loadFrame = (markup) =>
  new Promise((resolve) => {
    const frame = document.createElement('iframe');
    // Without allow-scripts, nothing in the printed document can run.
    frame.sandbox = 'allow-same-origin allow-modals';
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = markup;
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });

/** Opens the browser's print dialog for `html`, where it can be printed or saved as a PDF. */
export const sharePdf = async ({ html, fileName }) => {
  const frame = await loadFrame(String(html));
  frame.contentDocument.title = fileName.replace(/\.pdf$/, '');
  frame.contentWindow.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow.print();
};
