import { getSunDirection, type Project } from '@atrio/engine';
import { getOrbitPose, type FramingOptions } from '@atrio/scene';

import type { ProjectView } from '../rendering/projectView';
import type { Cover } from './kit/template';

const COVER_SIZE = { width: 1080, height: 720 };
const COVER_FRAMING: FramingOptions = { heading: 118, pitch: -14, fieldOfView: 36, fillRatio: 0.78 };
const COVER_SUN = { azimuth: 205, altitude: 38 };

export function createCoverView(project: Project, cover: Cover = {}): ProjectView {
  const {
    focus,
    floorIndex,
    sun = COVER_SUN,
    weather = 'clear',
    season = 'summer',
    areLightsOn = false,
    ...camera
  } = cover;
  const framing = { ...COVER_FRAMING, ...camera };
  return {
    project,
    ...COVER_SIZE,
    framing,
    pose: focus && getOrbitPose({ ...framing, ...focus }),
    display: { floorId: project.floors.find(({ index }) => index === floorIndex)?.id ?? null },
    environment: { sunDirection: getSunDirection(sun, 0), weather, season, areLightsOn },
  };
}
