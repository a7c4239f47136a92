const PIXEL_RATIO = 2;
const FONT_DECODE_DELAY_MS = 500;
const CSS_URL_PATTERN = /url\("([^"]+)"\)/;

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** An SVG image cannot load resources, so each font becomes a data URL. */
async function serializeRule(rule: CSSRule): Promise<string> {
  const fontUrl = rule instanceof CSSFontFaceRule ? CSS_URL_PATTERN.exec(rule.cssText)?.[1] : undefined;
  if (fontUrl === undefined) return rule.cssText;
  const response = await fetch(fontUrl);
  return rule.cssText.replace(fontUrl, await readAsDataUrl(await response.blob()));
}

async function createSvgImage(element: HTMLElement): Promise<HTMLImageElement> {
  const rules = [...document.styleSheets].flatMap((styleSheet) => [...styleSheet.cssRules]);
  const styleElement = document.createElement('style');
  styleElement.textContent = (await Promise.all(rules.map(serializeRule))).join('\n');
  const markup = [styleElement, element].map((node) => new XMLSerializer().serializeToString(node)).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${element.offsetWidth}" height="${element.offsetHeight}">
    <foreignObject width="100%" height="100%">${markup}</foreignObject>
  </svg>`;

  const image = new Image();
  image.src = await readAsDataUrl(new Blob([svg], { type: 'image/svg+xml' }));
  await image.decode();
  return image;
}

/** Renders a react-native-web view, which is a DOM element, as a PNG. */
export async function captureBrowserView(view: object): Promise<Uint8Array> {
  const image = await createSvgImage(view as HTMLElement);
  const canvas = new OffscreenCanvas(image.width * PIXEL_RATIO, image.height * PIXEL_RATIO);
  const drawImage = (): void => canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  // The first draw starts decoding the image's fonts, and no event reports when that ends.
  drawImage();
  await new Promise((resolve) => setTimeout(resolve, FONT_DECODE_DELAY_MS));
  drawImage();
  const blob = await canvas.convertToBlob({ type: 'image/png' });
  return new Uint8Array(await blob.arrayBuffer());
}
