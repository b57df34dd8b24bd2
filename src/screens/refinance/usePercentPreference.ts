import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../contexts/ToastContext';
import {parseDecimal} from '../../domain/parsing';
import {useAccountActions, useAccountState} from '../../hooks/useAccount';

export interface PercentInput {
  text: string;
  /** `null` while `text` is not a number within the range. */
  value: number | null;
  error?: string;
  changeText(text: string): void;
}

/** Holds the text of a remembered percentage, and stores each valid value. */
export function usePercentPreference(
  name: 'marketRatePct' | 'targetLtvPct',
  minimum: number,
  maximum: number,
): PercentInput {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {updatePreferences} = useAccountActions();
  const storedValue = useAccountState(state => state.preferences[name]);
  const [text, setText] = useState(`${storedValue}%`);

  function parseInRange(candidateText: string): number | null {
    const percentage = parseDecimal(candidateText);
    return percentage !== null && percentage >= minimum && percentage <= maximum
      ? percentage
      : null;
  }

  function changeText(nextText: string): void {
    setText(nextText);
    const nextValue = parseInRange(nextText);
    if (nextValue !== null) {
      updatePreferences({[name]: nextValue}).catch(() => showToast(t('common.saveFailed')));
    }
  }

  const value = parseInRange(text);
  return {
    text,
    value,
    changeText,
    error: value === null ? t('refinance.rangeError', {minimum, maximum}) : undefined,
  };
}
