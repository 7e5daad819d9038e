import { formatAngle, type Project } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TOOL_ICONS } from '@/components/plan-editor/toolbar/toolIcons';
import { AppText, Icon, type IconName } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/lib/hooks';
import { countImportedElements, IMPORTED_KINDS } from '@/lib/projects/importSummary';
import { createThemedStyles } from '@/lib/theme';

const KIND_ICONS: Record<(typeof IMPORTED_KINDS)[number], IconName> = {
  floors: 'layers-outline',
  rooms: TOOL_ICONS.room,
  walls: TOOL_ICONS.wall,
  doors: TOOL_ICONS.door,
  windows: TOOL_ICONS.window,
  stairs: TOOL_ICONS.stair,
  objects: TOOL_ICONS.object,
  notes: 'chatbox-outline',
  dimensions: TOOL_ICONS.measure,
};

/** The element counts, north direction and location of an imported project. */
export function ImportedElements({ project }: { project: Project }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('importer');
  const language = useLanguage();
  const counts = countImportedElements(project);
  const { northAngle, latitude, longitude } = project;

  function formatCoordinate(degrees: number, hemisphere: 'north' | 'south' | 'east' | 'west'): string {
    return `${formatAngle(Math.abs(degrees), language)} ${t(`summary.hemispheres.${hemisphere}`)}`;
  }

  const facts = IMPORTED_KINDS.filter((kind) => counts[kind] > 0).map(
    (kind): { icon: IconName; text: string } => ({
      icon: KIND_ICONS[kind],
      text: t(`counts.${kind}`, { count: counts[kind] }),
    }),
  );
  facts.push({
    icon: 'compass-outline',
    text: t('summary.north', { angle: formatAngle(northAngle, language) }),
  });
  if (typeof latitude === 'number' && typeof longitude === 'number') {
    const coordinates = [
      formatCoordinate(latitude, latitude < 0 ? 'south' : 'north'),
      formatCoordinate(longitude, longitude < 0 ? 'west' : 'east'),
    ];
    facts.push({ icon: 'location-outline', text: coordinates.join(' · ') });
  }

  return (
    <View style={styles.grid}>
      {facts.map(({ icon, text }) => (
        <View key={text} style={styles.cell}>
          <Icon name={icon} size={sizes.smallIcon} color="success" />
          <AppText variant="bodyStrong" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.successBorder,
    backgroundColor: colors.successBackground,
  },
  cell: { minWidth: '50%', maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
}));
