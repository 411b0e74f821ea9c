import { stringify } from 'csv-stringify/sync';
import type { PublishedStage } from '../backups/tables';
import type { Phrases } from '../text/en';
import { SECOND } from '../time';
import type { DetailedRow } from './runPages';

type Cell = string | number | null;
type CsvPhrases = Phrases['csv'];

// Whole numbers and this form of date mean the same to a spreadsheet in any language.
const seconds = (milliseconds = 0) => Math.round(milliseconds / SECOND);
const dateCell = (moment: Date | null) =>
  moment && moment.toISOString().slice(0, 19).replace('T', ' ');

function runColumns(text: CsvPhrases): [string, (run: DetailedRow) => Cell][] {
  return [
    [text.learner, run => run.email],
    [text.version, run => run.version],
    [text.status, run => (run.finishedAt ? text.completed : text.started)],
    [text.startedAt, run => dateCell(run.startedAt)],
    [text.finishedAt, run => dateCell(run.finishedAt)],
    [text.seconds, run => seconds(run.activeMs)],
    [text.right, run => run.right],
    [text.asked, run => run.asked],
    [
      text.score,
      ({ right, asked }) => (asked ? Math.round((100 * right) / asked) : null),
    ],
  ];
}

/** A title never starts its cell, so "=SUM(A1)", "3/4" and "007" all stay as they are. */
function stageHeadings(stages: PublishedStage[], text: CsvPhrases): string[] {
  return stages.flatMap(({ lessonNumber, stageNumber, title }) =>
    [text.seconds, text.wrongTaps].map(
      figure => `${figure}: ${lessonNumber}.${stageNumber} ${title}`,
    ),
  );
}

function stageCells(stages: PublishedStage[], run: DetailedRow): Cell[] {
  const places = new Map(run.stageIds.map((id, place) => [id, place]));
  return stages.flatMap(({ stageId }) => {
    const place = places.get(stageId);
    return place === undefined
      ? [null, null]
      : [seconds(run.stageActiveMs[place]), run.stageWrongTaps[place] ?? 0];
  });
}

export async function* resultsCsv(
  stages: PublishedStage[],
  runs: AsyncIterable<DetailedRow>,
  text: CsvPhrases,
): AsyncGenerator<Buffer> {
  const columns = runColumns(text);
  const line = (cells: Cell[], bom = false) =>
    Buffer.from(
      stringify([cells], {
        bom,
        delimiter: text.delimiter,
        record_delimiter: 'windows',
        escape_formulas: true,
        // A spreadsheet may split at any of these, whichever delimiter we chose.
        quoted_match: /[,;\t\r\n]/,
      }),
    );

  const headings = columns.map(([heading]) => heading);
  yield line([...headings, ...stageHeadings(stages, text)], true);
  for await (const run of runs) {
    const cells = columns.map(([, cellOf]) => cellOf(run));
    yield line([...cells, ...stageCells(stages, run)]);
  }
}
