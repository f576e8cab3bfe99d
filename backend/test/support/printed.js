/** Reads a PDF as it is printed. */

/** The text of each page, with single spaces. */
export async function pagesOfPdf(bytes) {
  const { extractText } = await import('unpdf');
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

/** Each picture's size, as "640×480". */
export const picturesOfPdf = (bytes) =>
  Array.from(bytes.toString('latin1').matchAll(/\/Width (\d+)\n\/Height (\d+)/g), ([, ...size]) =>
    size.join('×'),
  );
