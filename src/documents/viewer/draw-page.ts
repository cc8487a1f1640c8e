import type { PDFPageProxy } from 'pdfjs-dist';
import { preparePdfjs } from '../dom/assets';

/** Half of what Safari allows one canvas. */
const MAX_PIXELS = 8_000_000;

/** A page at a width in CSS pixels: its picture, and its text for selecting and reading aloud. */
export async function drawPage(
  page: PDFPageProxy,
  width: number,
  target: HTMLElement,
  signal: AbortSignal,
): Promise<void> {
  const { AnnotationMode, TextLayer } = (await preparePdfjs()).library;
  if (signal.aborted) return;
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const density = Math.min(
    Math.max(devicePixelRatio, 2),
    Math.sqrt(MAX_PIXELS / (viewport.width * viewport.height)),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(viewport.width * density);
  canvas.height = Math.ceil(viewport.height * density);
  const drawing = page.render({
    canvas,
    viewport,
    transform: [density, 0, 0, density, 0, 0],
    // By default form fields are left out of the picture, to be filled in on top of it.
    annotationMode: AnnotationMode.ENABLE,
  });
  signal.addEventListener('abort', () => drawing.cancel());
  await drawing.promise;

  const container = document.createElement('div');
  container.className = 'textLayer';
  container.style.setProperty('--total-scale-factor', String(viewport.scale * viewport.userUnit));
  target.replaceChildren(canvas, container);
  await new TextLayer({
    container,
    viewport,
    textContentSource: page.streamTextContent(),
  }).render();
}
