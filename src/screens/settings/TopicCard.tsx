import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {Row} from '../../components/layout/Row';
import type {Tone} from '../../constants/theme';

interface TopicCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  footnote?: string;
}

export function TopicCard({
  icon,
  tone,
  title,
  description,
  footnote,
}: TopicCardProps): ReactElement {
  return (
    <Card>
      <Row>
        <IconCircle icon={icon} tone={tone} size={36} />
        <AppText role="heading" variant="subtitle" style={styles.title}>
          {title}
        </AppText>
      </Row>
      <AppText>{description}</AppText>
      {footnote !== undefined && <Caption>{footnote}</Caption>}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
});
