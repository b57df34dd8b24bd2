import {expect, test, type Page} from '@playwright/test';
import {ACCOUNT_SCENES} from './accountScenes';
import {FAULT_SCENES} from './faultScenes';
import {FORM_SCENES} from './formScenes';
import {ONBOARDING_SCENES} from './onboardingScenes';
import {PORTFOLIO_SCENES} from './portfolioScenes';
import type {Scene, SceneSequences} from './types';

export const SCENE_SEQUENCES: SceneSequences = {
  ...ONBOARDING_SCENES,
  ...PORTFOLIO_SCENES,
  ...FORM_SCENES,
  ...ACCOUNT_SCENES,
  ...FAULT_SCENES,
};

export const COLOR_SCHEMES = ['light', 'dark'] as const;

const QUIET_PERIOD_MS = 80;

/** Resolves once the DOM has stopped changing. A spinner changes without end, so it is ignored. */
export async function waitForStableRender(page: Page): Promise<void> {
  await page.evaluate(async quietPeriodMs => {
    let hasChanged = true;
    const observer = new MutationObserver(mutations => {
      hasChanged ||= mutations.some(
        ({target}) => !target.parentElement?.closest('[aria-busy=true]'),
      );
    });
    observer.observe(document.body, {attributes: true, childList: true, subtree: true});
    while (hasChanged) {
      hasChanged = false;
      await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, quietPeriodMs)));
    }
    observer.disconnect();
  }, QUIET_PERIOD_MS);
}

/** Reaches each scene in turn, and calls `onScene` while it is shown. */
export async function visitScenes(
  page: Page,
  scenes: Scene[],
  onScene: (scene: Scene) => Promise<void>,
): Promise<void> {
  for (const scene of scenes) {
    await test.step(scene.name, async () => {
      for (const runStep of scene.steps) {
        await runStep(page);
      }
      await expect(
        page.getByText(scene.expectedText).filter({visible: true}).first(),
      ).toBeVisible();
      await onScene(scene);
    });
  }
  // A stubbed request that is still in flight would fail the test as the page closes.
  await page.unrouteAll({behavior: 'ignoreErrors'});
}
