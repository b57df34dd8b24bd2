import type {Page} from '@playwright/test';

export type Step = (page: Page) => Promise<unknown>;

/** One state of one screen. */
export interface Scene {
  name: string;
  /** These continue from the previous scene of the sequence. */
  steps: Step[];
  /** Shows that the state has been reached. */
  expectedText: string | RegExp;
}

/** Scenes that share one page and one account, by the name of their sequence. */
export type SceneSequences = Record<string, Scene[]>;
