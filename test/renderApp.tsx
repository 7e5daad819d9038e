import type { Project } from '@atrio/engine';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ComponentType, PropsWithChildren } from 'react';

import * as rootLayout from '@/app/_layout';
import * as projectLayout from '@/app/project/[id]/_layout';
import { AppProviders } from '@/components/layouts/AppProviders';

import { createFakeServices } from './fakes/fakeServices';

interface RenderAppOptions {
  /** The screens under test by route, such as `project/[id]/budget`. No other screen is loaded. */
  routes: Record<string, ComponentType>;
  initialUrl?: string;
  /** The projects that are stored before the app starts. */
  projects?: Project[];
  services?: ReturnType<typeof createFakeServices>;
}

/** Renders screens through the router with the app's layouts and fake services. Timers become fake. */
export async function renderApp({
  routes,
  initialUrl = '/',
  projects = [],
  services = createFakeServices(),
}: RenderAppOptions) {
  if (projects.length > 0) await services.projectRepository.saveProjects(projects);
  const TestProviders = ({ children }: PropsWithChildren) => (
    <AppProviders services={services}>{children}</AppProviders>
  );

  renderRouter(
    {
      _layout: rootLayout,
      index: () => null,
      picture: () => null,
      'project/[id]/_layout': projectLayout,
      'project/[id]/index': () => null,
      ...routes,
    },
    { initialUrl, wrapper: TestProviders },
  );
  await advanceTime(0);
  return services;
}

/** Presses each button in turn, and renders its result before the next. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', { name }));
    await advanceTime(0);
  }
}

/** Advances the fake timers, and renders the updates of every promise that settles meanwhile. */
export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
