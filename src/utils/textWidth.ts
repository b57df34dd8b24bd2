import {typography, type TextVariant} from '../constants/theme';

/** The mean width of a character in a formatted amount, in ems. */
const CHARACTER_WIDTH_EM = 0.55;

/** Estimates the width that `texts` need, at a font scale of 1, so that no word is split. */
export function estimateMinTextWidth(texts: readonly string[], variant: TextVariant): number {
  const wordLengths = texts.flatMap(text => text.split(' ')).map(word => word.length);
  return Math.max(0, ...wordLengths) * typography[variant].fontSize * CHARACTER_WIDTH_EM;
}
