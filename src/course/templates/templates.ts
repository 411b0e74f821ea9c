import type { Range } from '../limits';
import type { AdvanceMode } from '../types';
import type { TemplateKind } from './plan';
import { doStep, labelParts } from './propLayouts';
import { explain, inOrder, question, warning } from './textLayouts';
import type { Layout } from './wiring';

export interface Template {
  /** How many rows it takes, and how many its form starts with. */
  rows: Range & { usual: number };
  /** What it reads from a row besides the text. */
  asks: readonly ('note' | 'form' | 'isChosen')[];
  advanceMode: AdvanceMode;
  layOut: Layout;
}

export const TEMPLATES: Record<TemplateKind, Template> = {
  explain: {
    rows: { min: 1, usual: 3, max: 5 },
    asks: [],
    advanceMode: 'buttons',
    layOut: explain,
  },
  labelParts: {
    rows: { min: 2, usual: 3, max: 5 },
    asks: ['form', 'note'],
    advanceMode: 'buttons',
    layOut: labelParts,
  },
  doStep: {
    rows: { min: 1, usual: 1, max: 5 },
    asks: ['form', 'isChosen'],
    advanceMode: 'buttons',
    layOut: doStep,
  },
  inOrder: {
    rows: { min: 2, usual: 3, max: 6 },
    asks: ['note'],
    advanceMode: 'triggerOnly',
    layOut: inOrder,
  },
  question: {
    rows: { min: 2, usual: 4, max: 5 },
    asks: ['note', 'isChosen'],
    advanceMode: 'triggerOnly',
    layOut: question,
  },
  warning: {
    rows: { min: 1, usual: 2, max: 4 },
    asks: [],
    advanceMode: 'triggerOnly',
    layOut: warning,
  },
};
