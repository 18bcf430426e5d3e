const GAP = 16;
const IMAGES_PER_COLUMN = 4;
const COLUMN_WIDTH = 844;

const renderFigure = ({ label, png, width }) => `
  <figure>
    <figcaption>${label}</figcaption>
    <img width="${width}" src="data:image/png;base64,${png.toString('base64')}">
  </figure>`;

/**
 * Writes one picture that shows `images` side by side, each at its CSS size. The full-height image
 * has its own column, so that it leaves no gap under the others.
 * @param {import('@playwright/test').Browser} browser
 * @param {{ label: string, png: Buffer, width: number, isFullHeight?: boolean }[]} images
 * @param {string} outputPath
 */
export async function writeContactSheet(browser, images, outputPath) {
  const viewportImages = images.filter((image) => !image.isFullHeight);
  const fullHeightImages = images.filter((image) => image.isFullHeight);
  const columnCount = Math.ceil(viewportImages.length / IMAGES_PER_COLUMN);
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(`
    <style>
      body, figure { margin: 0; }
      main, section { display: flex; gap: ${GAP}px; align-content: start; }
      main { width: max-content; padding: ${GAP}px; background: #475569; }
      section { flex-wrap: wrap; width: ${columnCount * (COLUMN_WIDTH + GAP) - GAP}px; }
      figcaption { color: white; font: 14px/22px sans-serif; }
      img { display: block; }
    </style>
    <main>
      <section>${viewportImages.map(renderFigure).join('')}</section>
      ${fullHeightImages.map(renderFigure).join('')}
    </main>`);
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}
