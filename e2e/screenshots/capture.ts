import path from 'node:path';
import {test, type Page, type ViewportSize} from '@playwright/test';
import {COLOR_SCHEMES, SCENE_SEQUENCES, visitScenes, waitForStableRender} from '../scenes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** The last one is the page's size while a scene is being reached. */
const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
];
/** A list of 200 properties is cut off here. */
const MAX_FULL_HEIGHT = 3200;

/** Returns how much taller the screen's content is than its scroll view. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter(view => view.scrollHeight > view.clientHeight)
      .filter(view => getComputedStyle(view).overflowY === 'auto')
      .filter(view => !view.closest('[aria-hidden=true]'))
      .map(view => view.scrollHeight - view.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function captureColorSchemes(
  page: Page,
  viewport: ViewportSize,
  pathPrefix: string,
): Promise<void> {
  await page.setViewportSize(viewport);
  await waitForStableRender(page);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({colorScheme});
    await waitForStableRender(page);
    await page.screenshot({path: `${pathPrefix}-${colorScheme}.png`, caret: 'initial'});
  }
}

async function captureScene(page: Page, pathPrefix: string): Promise<void> {
  for (const {width, height} of VIEWPORTS) {
    await captureColorSchemes(page, {width, height}, `${pathPrefix}-${width}`);
    const overflow = await measureOverflow(page);
    if (overflow > 0) {
      const fullHeight = Math.min(height + overflow, MAX_FULL_HEIGHT);
      await captureColorSchemes(page, {width, height: fullHeight}, `${pathPrefix}-${width}-full`);
      await page.setViewportSize({width, height});
    }
  }
}

for (const [sequenceName, scenes] of Object.entries(SCENE_SEQUENCES)) {
  test(sequenceName, async ({page}) => {
    await visitScenes(page, scenes, scene =>
      captureScene(page, path.join(OUTPUT_DIRECTORY, sequenceName, scene.name)),
    );
  });
}
