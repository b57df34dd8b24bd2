import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {MIN_TOUCH_SIZE, spacing} from '../constants/theme';

interface ExplanationCardProps {
  /** A `false` entry is skipped. */
  paragraphs: (string | false)[];
}

/** A calculator's assumptions. It shows only its title until it is pressed. */
export function ExplanationCard({paragraphs}: ExplanationCardProps): ReactElement {
  const {t} = useTranslation();
  const title = t('common.explanation');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}>
        <AppText variant="subtitle" style={styles.title}>
          {title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isExpanded &&
        paragraphs.map(
          paragraph =>
            paragraph && (
              <AppText key={paragraph} color="textSecondary">
                {paragraph}
              </AppText>
            ),
        )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.sm,
  },
  title: {flex: 1},
});
