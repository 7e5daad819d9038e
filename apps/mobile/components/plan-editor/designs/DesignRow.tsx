import {
  computeBudget,
  type DesignKey,
  formatArea,
  formatMoney,
  getDesignProject,
  type Project,
} from '@atrio/engine';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, ListRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';
import { createThemedStyles } from '@/lib/theme';

import { useDesignName } from './useDesignName';

interface DesignRowProps {
  designKey: DesignKey;
  isSelected: boolean;
  onSelect: () => void;
  onOpenMenu: () => void;
}

/** Holds the subtitle's line, so that the row keeps its height when the figures arrive. */
const PENDING_SUBTITLE = '\u00a0';

/** A design with its area and total, which are computed in a deferred render so that the sheet opens at once. */
export function DesignRow({ designKey, isSelected, onSelect, onOpenMenu }: DesignRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('designs');
  const format = useBudgetFormat();
  const name = useDesignName()(designKey);
  const project = useDeferredValue<Project | null>(useProject(), null);
  const budget = useMemo(
    () => project && computeBudget(getDesignProject(project, designKey)),
    [designKey, project],
  );

  function getSubtitle(): string {
    if (!budget) return PENDING_SUBTITLE;
    const area = formatArea(budget.floorArea, format);
    return designKey === 'existing'
      ? t('todayDescription', { area })
      : `${area} · ${formatMoney(budget.total, format, { fractionDigits: 0 })}`;
  }

  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <ListRow
          role="radio"
          aria-checked={isSelected}
          leading={
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              color={isSelected ? 'accent' : 'textDisabled'}
            />
          }
          title={name}
          subtitle={getSubtitle()}
          trailing={null}
          hasDivider={false}
          onPress={onSelect}
        />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        color="textSecondary"
        label={t('options', { name })}
        onPress={onOpenMenu}
        style={styles.menu}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  choice: { flex: 1 },
  menu: { marginRight: -spacing.md },
}));
