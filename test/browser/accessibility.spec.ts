import axe from 'axe-core';
import { expect, test } from './support/test';
import { TOURS } from './support/tour';

test.use({ viewport: { width: 360, height: 640 } });

async function seriousFindings(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.slice(0, 120)} ${failureSummary}`,
      ),
    );
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in the ${name.replace('Screens', ' screens')}`, ({
    page,
  }) =>
    tour(page, async screen =>
      expect.soft(await seriousFindings(page), screen).toEqual([]),
    ));
}
