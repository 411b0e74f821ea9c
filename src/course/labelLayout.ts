/** A text element's card, in metres at scale 1. */
export interface LabelLayout {
  lines: string[];
  width: number;
  height: number;
  fontSize: number;
  lineHeight: number;
  cornerRadius: number;
}

const METRES_PER_POINT = 0.0015;
const WRAP_METRES = 0.5;

// In ems.
const LEAST_WRAP = 8;
const LINE_HEIGHT = 1.25;
const SIDE_PADDING = 0.75;
const TOP_PADDING = 0.35;
const CORNER_RADIUS = 0.95;
const USUAL_ADVANCE = 0.56;
const WIDE_ADVANCE = 1.05;

// Fredoka Medium, rounded. A renderer shrinks any line that turns out wider than its card.
const ADVANCES = new Map(
  Object.entries({
    "',.;I| !:ij": 0.24,
    'l"()[]`{}': 0.32,
    '-1frt$=s': 0.42,
    '023EFKPRZBCHTY': 0.62,
    '&ADGNUX#OVwÄÖÜ': 0.73,
    '%MQ_m@': 0.82,
    W: 0.95,
  }).flatMap(([characters, advance]) =>
    [...characters].map(character => [character, advance] as const),
  ),
);

function widthOf(text: string): number {
  let ems = 0;
  for (const character of text) {
    // From here up lie the symbols, the East Asian scripts and the emoji.
    ems +=
      ADVANCES.get(character) ??
      (character >= '\u2190' ? WIDE_ADVANCE : USUAL_ADVANCE);
  }
  return ems;
}

// A character with its accents, skin tone and joined emoji, or a flag: none may be split.
const CLUSTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gu;

function wrap(paragraph: string, limit: number): string[] {
  const pieces = (paragraph.match(/\S+\s*/g) ?? []).flatMap(word =>
    widthOf(word.trimEnd()) > limit ? (word.match(CLUSTER) ?? []) : word,
  );
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line !== '' && widthOf((line + piece).trimEnd()) > limit) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  }
  return [...lines, line.trimEnd()];
}

/** Breaks text into centred lines. Renderers, picking and templates all take a label's size from here. */
export function layOutLabel(text: string, points: number): LabelLayout {
  const em = points * METRES_PER_POINT;
  const lines = text
    .split(/\r?\n/)
    .flatMap(paragraph =>
      wrap(paragraph, Math.max(LEAST_WRAP, WRAP_METRES / em)),
    );
  return {
    lines,
    width:
      (Math.max(USUAL_ADVANCE, ...lines.map(widthOf)) + 2 * SIDE_PADDING) * em,
    height: (lines.length * LINE_HEIGHT + 2 * TOP_PADDING) * em,
    fontSize: em,
    lineHeight: LINE_HEIGHT * em,
    cornerRadius: CORNER_RADIUS * em,
  };
}
