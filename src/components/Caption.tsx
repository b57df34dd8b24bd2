import type {ReactElement} from 'react';
import {AppText, type AppTextProps} from './AppText';

/** Small secondary text. */
export function Caption(textProps: AppTextProps): ReactElement {
  return <AppText variant="caption" color="textSecondary" {...textProps} />;
}
