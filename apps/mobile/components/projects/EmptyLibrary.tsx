import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { PictureProjectButton } from './PictureProjectButton';

const ILLUSTRATION_HEIGHT_RATIO = 0.3;
const MIN_ILLUSTRATION_HEIGHT = 192;

interface EmptyLibraryProps {
  onNewProject: () => void;
  onBrowseTemplates: () => void;
}

export function EmptyLibrary({ onNewProject, onBrowseTemplates }: EmptyLibraryProps): ReactNode {
  const { t } = useTranslation('projects');
  const height = Math.max(useWindowDimensions().height * ILLUSTRATION_HEIGHT_RATIO, MIN_ILLUSTRATION_HEIGHT);
  const illustration = (
    <Image
      aria-hidden
      source={require('@/assets/branding/empty-home.png')}
      resizeMode="contain"
      style={[styles.illustration, { height }]}
    />
  );

  return (
    <EmptyState title={t('empty.title')} message={t('empty.message')} illustration={illustration}>
      <Button icon="add" label={t('newProject')} onPress={onNewProject} />
      <PictureProjectButton />
      <Button variant="link" label={t('browseTemplates')} onPress={onBrowseTemplates} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', marginBottom: spacing.sm },
});
