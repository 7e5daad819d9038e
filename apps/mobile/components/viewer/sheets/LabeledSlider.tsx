import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Slider } from '@/components/ui';
import { spacing } from '@/constants/theme';

/** A slider below its label and value. */
export function LabeledSlider(props: ComponentProps<typeof Slider>): ReactNode {
  return (
    <>
      <View style={styles.header}>
        <AppText>{props.label}</AppText>
        <AppText variant="bodyStrong">{props.valueText}</AppText>
      </View>
      <Slider {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.sm },
});
