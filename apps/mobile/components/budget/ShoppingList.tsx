import {
  BOM_GROUP_NAMES,
  type Budget,
  createShoppingList,
  groupItems,
  type ShoppingEntry,
} from '@atrio/engine';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProjectScaleNotice } from '@/components/plan-editor/trace/ProjectScaleNotice';
import { AppText, Button, EmptyState, ProgressBar, SectionHeading } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { getExportTitle } from '@/lib/export/exportTitle';
import { useLanguage, useProject } from '@/lib/hooks';
import { createThemedStyles } from '@/lib/theme';

import { PackSizeDialog } from './PackSizeDialog';
import { PriceRowList } from './PriceRowList';
import { ShoppingRow } from './ShoppingRow';
import { useShareTask } from './useShareTask';
import { useShoppingTexts } from './useShoppingTexts';

/** The cans, boxes, lengths and pieces that the counted lines of `budget` need. */
export function ShoppingList({ budget }: { budget: Budget }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('budget');
  const project = useProject();
  const language = useLanguage();
  const getTexts = useShoppingTexts();
  const { runShareTask, failureDialog } = useShareTask();
  const [editedEntry, setEditedEntry] = useState<ShoppingEntry | null>(null);
  const entries = useMemo(() => createShoppingList(project, budget), [project, budget]);
  if (entries.length === 0)
    return (
      <EmptyState icon="cart-outline" title={t('shopping.emptyTitle')} message={t('shopping.emptyMessage')} />
    );

  const sections = [...groupItems(entries, ({ line }) => BOM_GROUP_NAMES[line.groupId][language])];
  const purchasedCount = entries.filter((entry) => entry.isPurchased).length;
  const progressText = t('shopping.progress', { purchased: purchasedCount, total: entries.length });

  function formatEntry(entry: ShoppingEntry): string {
    const { name, count, packSize } = getTexts(entry);
    const amount = [count, packSize].filter(Boolean).join(entry.pack.kind === 'piece' ? ', ' : ' ');
    return `${entry.isPurchased ? '[x]' : '[ ]'} ${name}: ${amount}`;
  }

  function shareList(): void {
    const paragraphs = sections.map(([title, sectionEntries]) =>
      [title, ...sectionEntries.map(formatEntry)].join('\n'),
    );
    const text = [t('shopping.title', { name: getExportTitle({ project, language }) }), ...paragraphs].join(
      '\n\n',
    );
    runShareTask(({ shareSheet }) => shareSheet.shareText(text));
  }

  const rows = sections.flatMap(([title, sectionEntries]) => [
    { type: 'heading', key: title, element: <SectionHeading title={title} /> },
    ...sectionEntries.map((entry) => ({
      type: 'entry',
      key: entry.key,
      element: <ShoppingRow entry={entry} onEditPack={() => setEditedEntry(entry)} />,
    })),
  ]);
  const header = (
    <View style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" aria-live="polite">
          {progressText}
        </AppText>
        <Button isCompact icon="share-outline" label={t('shopping.share')} onPress={shareList} />
      </View>
      <ProgressBar progress={purchasedCount / entries.length} label={progressText} />
      <AppText variant="caption" color="textSecondary">
        {t('shopping.hint')}
      </AppText>
      <ProjectScaleNotice />
    </View>
  );
  return (
    <>
      <PriceRowList rows={rows} renderRow={(row) => row.element} header={header} />
      {editedEntry && <PackSizeDialog entry={editedEntry} onClose={() => setEditedEntry(null)} />}
      {failureDialog}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    marginTop: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
