import { ELEMENT_COLORS } from '../../config/elementColors';
import { createElement } from '../create';
import type { StageElement } from '../types';
import {
  arrangeColumn,
  asName,
  card,
  heightOfColumn,
  sizeOfCard,
  type Card,
} from './cards';
import { PART_COLORS, PART_FORMS, type Form } from './partLooks';
import type { PlanRow } from './plan';
import { onTap, type Layout } from './wiring';

// Names here are the plan's own words and symbols, so that they suit a course in any language.

interface Part extends PlanRow {
  pieces: StageElement[];
  posY: number;
  rightEdge: number;
}

const PROP_X = -0.12;
const NAMES_X = 0.05;
const HEADING_GAP = 0.05;
const POINTER_REACH = 0.11;
const POINTER_RADIUS = 0.03;
const LINE = {
  scale: 0.25,
  stretchX: 0.07,
  stretchZ: 0.07,
  metresPerStretch: 0.05,
};

const formOf = ({ form = 'block' }: PlanRow): Form => PART_FORMS[form];
const heightOfProp = (rows: PlanRow[]) =>
  rows
    .map(formOf)
    .reduceRight(
      (below, { height, overhang = 0 }) => Math.max(below, overhang) + height,
      0,
    );

/** Stacks the parts, first on top. `roleOf` says what a tap on each piece means. */
function stackParts(
  rows: PlanRow[],
  roleOf: (row: PlanRow, isMainPiece: boolean) => Partial<StageElement>,
): Part[] {
  return rows.map((row, index) => {
    const { width, height, pieces } = formOf(row);
    const posY = heightOfProp(rows.slice(index)) - height / 2;
    return {
      ...row,
      posY,
      rightEdge: PROP_X + width / 2,
      pieces: pieces.map((piece, number) =>
        createElement({
          kind: 'shape',
          name: asName(number === 0 ? row.text : `${row.text} ${number + 1}`),
          color: row.color
            ? PART_COLORS[row.color]
            : Object.values(PART_COLORS)[index],
          posX: PROP_X,
          posY,
          ...piece,
          ...roleOf(row, number === 0),
        }),
      ),
    };
  });
}

function headingAbove(text: string, height: number): Card {
  const heading = card(text, 'heading');
  arrangeColumn([[heading]], height + HEADING_GAP);
  return heading;
}

/** Runs from inside the part to the left edge of its name. */
function leaderLine({ text, posY }: Part, name: Card): StageElement {
  const { metresPerStretch, ...look } = LINE;
  const [across, up, forward] = [NAMES_X - PROP_X, name.posY - posY, name.posZ];
  const degrees = (y: number, x: number) => (Math.atan2(y, x) * 180) / Math.PI;
  return createElement({
    kind: 'shape',
    shape: 'cylinder',
    name: asName(`— ${text}`),
    ...look,
    stretchY: Math.hypot(across, up, forward) / metresPerStretch,
    posX: PROP_X + across / 2,
    posY: posY + up / 2,
    posZ: forward / 2,
    rotX: degrees(forward, Math.hypot(across, up)),
    rotZ: degrees(-across, up),
  });
}

export const labelParts: Layout = ({ heading, rows }) => {
  const parts = stackParts(rows, ({ note = '' }, isMainPiece) => ({
    tapRole: isMainPiece ? 'required' : 'none',
    feedback: note,
  })).map((part, index) => ({
    ...part,
    marker: card(`${index + 1}`, 'choice', { feedback: part.note ?? '' }),
    name: card(part.text, 'partName', {
      name: asName(`“${part.text}”`),
      visible: false,
    }),
  }));

  const column = parts.map(({ marker, name }) => [marker, name]);
  const height = Math.max(heightOfProp(rows), heightOfColumn(column));
  arrangeColumn(column, (height - heightOfColumn(column)) / 2);
  for (const each of column.flat()) {
    each.posX = NAMES_X + sizeOfCard(each).width / 2;
  }

  return {
    elements: [
      ...parts.flatMap(({ pieces }) => pieces),
      ...parts.flatMap(part => [
        leaderLine(part, part.name),
        part.marker,
        part.name,
      ]),
      headingAbove(heading, height),
    ],
    triggers: parts.flatMap(({ pieces, marker, name }) =>
      [...pieces, marker].flatMap(tapped => [
        onTap(tapped, 'hide', marker),
        onTap(tapped, 'show', name),
      ]),
    ),
  };
};

export const doStep: Layout = ({ heading, rows }) => {
  const parts = stackParts(rows, ({ text, isChosen }, isMainPiece) =>
    isChosen
      ? { tapRole: isMainPiece ? 'required' : 'none' }
      : { feedback: text },
  );
  const targets = parts.filter(({ isChosen }) => isChosen);
  const pointers = targets.map(({ text, posY, rightEdge }) =>
    createElement({
      kind: 'shape',
      shape: 'arrow',
      name: asName(`→ ${text}`),
      color: ELEMENT_COLORS.amber,
      animation: 'bob',
      scale: 0.65,
      posX: rightEdge + POINTER_REACH,
      posY: Math.max(posY, POINTER_RADIUS),
      rotZ: 270,
    }),
  );
  return {
    elements: [
      ...parts.flatMap(({ pieces }) => pieces),
      ...pointers,
      headingAbove(heading, heightOfProp(rows)),
    ],
    triggers: targets.flatMap(({ pieces }) =>
      pieces.map(piece => onTap(piece, 'nextStage')),
    ),
  };
};
