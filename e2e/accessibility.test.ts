import AxeBuilder from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';
import {COLOR_SCHEMES, SCENE_SEQUENCES, visitScenes, waitForStableRender} from './scenes';

/** These repeat the screens of `one-property` with other figures. */
const REDUNDANT_SEQUENCE_NAMES = ['200-properties', 'oversized'];

async function listSeriousViolations(page: Page): Promise<string[]> {
  // The default mode opens a second page for each scan, to support frames. The app has none.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

for (const [sequenceName, scenes] of Object.entries(SCENE_SEQUENCES)) {
  if (REDUNDANT_SEQUENCE_NAMES.includes(sequenceName)) {
    continue;
  }
  test(`the ${sequenceName} scenes have no serious accessibility violation`, async ({page}) => {
    await visitScenes(page, scenes, async scene => {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({colorScheme});
        await waitForStableRender(page);

        expect.soft(await listSeriousViolations(page), `${scene.name}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
