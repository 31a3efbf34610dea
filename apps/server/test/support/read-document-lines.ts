import {
  getFontFamilies,
  imageRenderer,
  registerFonts,
} from '../../src/features/receipt-images/image-renderer.ts';

/** Text runs whose vertical centers are closer than this, in CSS pixels, share a line. */
const LINE_TOLERANCE = 5;
const BIDI_CONTROL_PATTERN = /\p{Bidi_Control}/gu;

/** Lays out an `ImageDocument` and returns its text as drawn: top to bottom, left to right. */
export async function readDocumentLines({ html, width, language }) {
  await registerFonts();
  const fontFamilies = getFontFamilies(language);
  const runs = listTextRuns(await imageRenderer.measure(html, { width, fontFamilies }))
    .filter((run) => run.text !== '')
    .sort((first, second) => first.y - second.y);
  const lines = Map.groupBy(runs, (run) => runs.find(({ y }) => run.y - y < LINE_TOLERANCE));
  return [...lines.values()].map((lineRuns) =>
    lineRuns
      .sort((first, second) => first.x - second.x)
      .map((run) => run.text)
      .join(' '),
  );
}

function listTextRuns({ runs, children, transform }) {
  const [nodeX, nodeY] = transform.slice(4);
  const nodeRuns = runs.map((run) => ({
    text: run.text.replace(BIDI_CONTROL_PATTERN, '').trim(),
    x: nodeX + run.x,
    y: nodeY + run.y + run.height / 2,
  }));
  return [...nodeRuns, ...children.flatMap(listTextRuns)];
}
