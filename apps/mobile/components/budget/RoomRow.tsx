import {
  BOM_TEXTS,
  formatArea,
  formatMoney,
  getRegionArea,
  type RoomBudget,
  setBudgetTargetExcluded,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRoomName } from '@/components/plan-editor/useElementNames';
import { Icon, ListRow } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';
import { useApplyCommand } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';
import { createThemedStyles } from '@/lib/theme';

import { Checkbox } from './Checkbox';

interface RoomRowProps {
  roomBudget: RoomBudget;
  isExpanded: boolean;
  onPress: () => void;
}

export function RoomRow({ roomBudget, isExpanded, onPress }: RoomRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const getRoomName = useRoomName();
  const applyCommand = useApplyCommand();
  const { room, location, subtotal, isExcluded } = roomBudget;
  const name = room ? getRoomName(room) : BOM_TEXTS.sharedWork[format.language];

  return (
    <View style={styles.card}>
      <Checkbox
        state={!isExcluded}
        accessibilityLabel={t('group.include', { name })}
        onPress={() => applyCommand((project) => setBudgetTargetExcluded(project, location, !isExcluded))}
        style={styles.checkbox}
      />
      <View style={styles.content}>
        <ListRow
          title={name}
          subtitle={room ? formatArea(getRegionArea(room), format) : t('rooms.sharedHint')}
          value={isExcluded ? BOM_TEXTS.excluded[format.language] : formatMoney(subtotal, format)}
          color={isExcluded ? 'textSecondary' : 'text'}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={sizes.smallIcon}
              color="textSecondary"
            />
          }
          hasDivider={false}
          aria-expanded={isExpanded}
          onPress={onPress}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    marginTop: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkbox: { justifyContent: 'center' },
  content: { flex: 1 },
}));
