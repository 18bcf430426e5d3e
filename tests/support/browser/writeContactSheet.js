const GAP = 16;
const CAPTION_HEIGHT = 22;
const MIN_COLUMN_HEIGHT = 900;

// Places consecutive images of equal width in one column while they fit.
function arrangeColumns(images) {
  const columns = [];
  for (const image of images) {
    const column = columns.at(-1);
    const height = image.height + CAPTION_HEIGHT + GAP;
    if (column?.width === image.width && column.height + height <= MIN_COLUMN_HEIGHT) {
      column.images.push(image);
      column.height += height;
    } else {
      columns.push({ width: image.width, height, images: [image] });
    }
  }
  return columns;
}

const renderFigure = ({ label, png, width }) => `
  <figure>
    <figcaption>${label}</figcaption>
    <img width="${width}" src="data:image/png;base64,${png.toString('base64')}">
  </figure>`;

/**
 * Writes one picture that shows `images` side by side, each at its CSS size.
 * @param {import('@playwright/test').Browser} browser
 * @param {{ label: string, png: Buffer, width: number, height: number }[]} images
 * @param {string} outputPath
 */
export async function writeContactSheet(browser, images, outputPath) {
  const columns = arrangeColumns(images).map(
    (column) => `<div>${column.images.map(renderFigure).join('')}</div>`,
  );
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(`
    <style>
      body { margin: 0; }
      main { display: flex; flex-wrap: wrap; gap: 0 ${GAP}px; width: max-content; max-width: 2100px;
             padding: ${GAP}px ${GAP}px 0; background: #475569; }
      figure { margin: 0 0 ${GAP}px; }
      figcaption { height: ${CAPTION_HEIGHT}px; color: white; font: 14px sans-serif; }
      img { display: block; }
    </style>
    <main>${columns.join('')}</main>`);
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}
