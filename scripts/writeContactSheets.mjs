// Combines the images in screenshots/<variant>/ into sheets of 12, in screenshots/sheets/.
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config.mjs';

const rootDirectory = 'screenshots';
const outputDirectory = `${rootDirectory}/sheets`;
const columnCount = 6;
const imagesPerSheet = 12;

function renderFigure(variantName, fileName) {
  const imageData = readFileSync(`${rootDirectory}/${variantName}/${fileName}`, 'base64');
  return `<div>${fileName}<img src="data:image/png;base64,${imageData}" style="width: 100%"></div>`;
}

rmSync(outputDirectory, { recursive: true, force: true });
const variantNames = readdirSync(rootDirectory);
mkdirSync(outputDirectory);

const browser = await chromium.launch(playwrightConfig.use.launchOptions);
const page = await browser.newPage({ viewport: { width: 2000, height: 600 } });

for (const variantName of variantNames) {
  const fileNames = readdirSync(`${rootDirectory}/${variantName}`).sort();
  for (let sheetIndex = 0; sheetIndex * imagesPerSheet < fileNames.length; sheetIndex += 1) {
    const figures = fileNames
      .slice(sheetIndex * imagesPerSheet, (sheetIndex + 1) * imagesPerSheet)
      .map((fileName) => renderFigure(variantName, fileName));
    await page.setContent(
      `<body style="display: grid; grid-template-columns: repeat(${columnCount}, 1fr); gap: 12px; background: #c9c5b9; font: 14px sans-serif">${figures.join('')}</body>`,
    );
    const sheetNumber = String(sheetIndex + 1).padStart(2, '0');
    await page.screenshot({ path: `${outputDirectory}/${variantName}-${sheetNumber}.png`, fullPage: true });
  }
}
await browser.close();
