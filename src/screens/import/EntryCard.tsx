import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {Row} from '../../components/layout/Row';
import {TextButton} from '../../components/TextButton';
import {spacing, type Tone} from '../../constants/theme';
import type {EntryStatus, PreviewItem} from '../../domain/import/preview';
import type {MortgageDraft, PropertyDraft} from '../../domain/import/types';
import {useToday} from '../../hooks/useToday';
import {LIMITS} from '../../services/generated/limits';
import type {DraftSelection} from './DraftStep';
import {summariseMortgage, summariseProperty} from './draftSummaries';
import {describeAssumptions, describeProblem, truncateCell} from './importText';

const BADGE_BY_STATUS: Record<EntryStatus, {tone: Tone; icon: IconName}> = {
  ready: {tone: 'positive', icon: 'check'},
  incomplete: {tone: 'warning', icon: 'alert-outline'},
  duplicate: {tone: 'neutral', icon: 'content-copy'},
  excluded: {tone: 'neutral', icon: 'minus'},
  overLimit: {tone: 'neutral', icon: 'lock-outline'},
};

interface DraftSummaryProps extends PropsWithChildren {
  title: string;
  draft: PropertyDraft | MortgageDraft;
  lines: string[];
  onEdit(): void;
}

function DraftSummary({title, draft, lines, onEdit, children}: DraftSummaryProps): ReactElement {
  const {t} = useTranslation();
  const action = draft.problems.length > 0 ? 'complete' : 'edit';
  return (
    <View style={styles.summary}>
      <Divider bold />
      <Row>
        <AppText variant="bodyStrong" style={styles.draftTitle}>
          {title}
        </AppText>
        <TextButton
          label={t(`import.entry.${action}`)}
          accessibilityLabel={t(`import.entry.${action}Label`, {
            part: title,
            rowNumber: draft.rowNumber,
          })}
          onPress={onEdit}
          style={styles.editButton}
        />
      </Row>
      {lines.map(line => (
        <AppText key={line} color="textSecondary">
          {line}
        </AppText>
      ))}
      {children}
      {draft.problems.map((problem, index) => (
        <AppText key={index} color="negative">
          {describeProblem(t, problem)}
        </AppText>
      ))}
      {draft.assumptions.length > 0 && (
        <AppText variant="caption" color="warning">
          {describeAssumptions(t, draft)}
        </AppText>
      )}
    </View>
  );
}

interface EntryCardProps {
  item: PreviewItem;
  onEdit(selection: DraftSelection): void;
  onToggleExclusion(): void;
}

export function EntryCard({
  item: {entry, status},
  onEdit,
  onToggleExclusion,
}: EntryCardProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {property, mortgages, excessMortgageRowNumber} = entry;
  const address =
    property.values.addressLine.slice(0, LIMITS.maxTextLength) || t('import.entry.noAddress');
  const details = [
    truncateCell(property.values.postcode),
    t('import.entry.row', {rowNumber: property.rowNumber}),
    mortgages.length === 0 && t('common.noMortgage'),
  ];
  const toggleAction = status === 'excluded' ? 'include' : 'exclude';

  return (
    <Card>
      <View>
        <Row isWrapping>
          <AppText role="heading" variant="subtitle" style={styles.shrinking}>
            {address}
          </AppText>
          <Badge label={t(`import.entry.statuses.${status}`)} {...BADGE_BY_STATUS[status]} />
        </Row>
        <Row>
          <Caption style={styles.shrinking}>{details.filter(Boolean).join(' · ')}</Caption>
          {(status === 'ready' || status === 'excluded') && (
            <TextButton
              label={t(`import.entry.${toggleAction}`)}
              accessibilityLabel={t(`import.entry.${toggleAction}Label`, {address})}
              onPress={onToggleExclusion}
              style={styles.toggleButton}
            />
          )}
        </Row>
      </View>
      {status === 'duplicate' && (
        <AppText color="textSecondary">{t('import.entry.duplicate')}</AppText>
      )}
      {status !== 'duplicate' && status !== 'excluded' && (
        <>
          {excessMortgageRowNumber !== null && (
            <AppText color="negative">
              {t('import.entry.tooManyMortgages', {
                rowNumber: excessMortgageRowNumber,
                limit: LIMITS.maxMortgagesPerProperty,
              })}
            </AppText>
          )}
          <DraftSummary
            title={t('import.entry.property')}
            draft={property}
            lines={summariseProperty(t, property)}
            onEdit={() => onEdit({entry})}
          />
          {mortgages.map(mortgage => (
            <DraftSummary
              key={mortgage.rowNumber}
              title={truncateCell(mortgage.values.lender) || t('import.entry.mortgage')}
              draft={mortgage}
              lines={summariseMortgage(t, mortgage)}
              onEdit={() => onEdit({entry, mortgage})}>
              {mortgage.values.fixEnd !== '' && mortgage.values.fixEnd < today && (
                <Badge tone="negative" label={t('common.fixStatus.expired')} />
              )}
            </DraftSummary>
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.xs},
  shrinking: {flexShrink: 1},
  draftTitle: {flexShrink: 1, marginTop: spacing.xs},
  editButton: {alignItems: 'flex-end', marginBottom: -spacing.sm, marginTop: -spacing.xs},
  toggleButton: {alignItems: 'flex-end', marginBottom: -spacing.md, marginTop: -spacing.sm},
});
