import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharePdf } from '../../src/services/printService';
import { renderLetterhead } from '../../src/services/reports/letterhead';
import { html } from '../../src/utils/html';
import { contentsByUri, Paths } from './support/memoryFileSystem';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('html', () => {
  test('escapes interpolated text', () => {
    expect(String(html`<p>${`<b>"A" & 'B'</b>`}</p>`)).toBe(
      '<p>&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/b&gt;</p>',
    );
  });

  test('escapes nested fragments only once', () => {
    const items = ['<', '>'].map((text) => html`<i>${text}</i>`);
    expect(String(html`<p>${items}</p>`)).toBe('<p><i>&lt;</i><i>&gt;</i></p>');
  });

  test('escapes an object that only resembles a fragment', () => {
    expect(String(html`${{ markup: '<b>', toString: () => '<b>' }}`)).toBe('&lt;b&gt;');
  });

  test('renders zero, but not null, undefined or false', () => {
    expect(String(html`${0}${null}${undefined}${false}`)).toBe('0');
  });
});

test('the page footer escapes its text for CSS', () => {
  const document = renderLetterhead({ title: 'A', subtitle: "B's<é", now: 0, timeZone: 'UTC', colors: {} });
  expect(String(document)).toContain(String.raw`content: 'A\3a \20 B\27 s\3c \e9 ';`);
});

describe('sharePdf', () => {
  beforeEach(() => {
    shareAsync.mockClear();
    printToFileAsync.mockImplementation(async (options) => {
      const uri = `${Paths.cache.uri}/Print/output.pdf`;
      contentsByUri.set(uri, `PDF of ${options.html}`);
      return { uri };
    });
  });

  test('shares the printed file', async () => {
    await sharePdf({ html: html`<p>Labels</p>`, fileName: 'labels.pdf' });
    expect(contentsByUri.get(shareAsync.mock.lastCall[0])).toBe('PDF of <p>Labels</p>');
  });

  test('shares nothing once signal is aborted', async () => {
    const controller = new AbortController();
    const sharing = sharePdf({ html: html`<p>Labels</p>`, fileName: 'labels.pdf', signal: controller.signal });
    controller.abort();
    await sharing;
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('replaces path separators in fileName', async () => {
    await sharePdf({ html: html`<p>Labels</p>`, fileName: 'North/South.pdf' });
    expect(shareAsync.mock.lastCall[0]).toBe(`${Paths.cache.uri}/North-South.pdf`);
  });
});
