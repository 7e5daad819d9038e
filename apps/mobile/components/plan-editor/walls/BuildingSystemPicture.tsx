import { getAppearance } from '@atrio/catalog';
import {
  addWall,
  type BuildingSystem,
  chainCommands,
  createProject,
  type Face,
  getFaceNormal,
  getWallSolids,
  type Point,
  type Point3,
  setBuildingSystem,
  sumBy,
} from '@atrio/engine';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { pictureColors, radius } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { MaterialSwatch } from '../materials/MaterialSwatch';
import { type ColoredPolygon, PolygonPicture } from '../pictures/PolygonPicture';

const SAMPLE_WALL = { start: [0, 0], end: [2.4, 0], height: 1.9 } as const;
/** The models of these systems are plain slabs, which only their material tells apart. */
const SAMPLE_MATERIAL_IDS: Partial<Record<BuildingSystem, string>> = {
  conventional: 'brick',
  adobe: 'brick-adobe',
  rammedEarth: 'rammed-earth',
};
const LOG_COUNT = 5;
/** A face is visible from the south if the y component of its normal is below this value. */
const MAX_VISIBLE_NORMAL_Y = -0.01;

function getFaceDepth({ vertices }: Face): number {
  return sumBy(vertices, (vertex) => vertex[1]) / vertices.length;
}

function projectRing(ring: Point3[]): Point[] {
  return ring.map(([x, , z]) => [x, z]);
}

function createElevation(buildingSystem: BuildingSystem): ColoredPolygon[] {
  const emptyProject = createProject({ id: buildingSystem, name: buildingSystem, unit: 'metric' });
  const floorId = emptyProject.floors[0].id;
  const result = chainCommands(addWall(emptyProject, { floorId, ...SAMPLE_WALL }), (project) =>
    setBuildingSystem(project, { floorId }, buildingSystem),
  );
  if (!result.ok) return [];
  return getWallSolids(result.project, floorId)
    .flatMap((solid) => solid.faces)
    .filter((face) => getFaceNormal(face)[1] < MAX_VISIBLE_NORMAL_Y)
    .sort((a, b) => getFaceDepth(b) - getFaceDepth(a))
    .map(({ vertices, holes, materialId }) => ({
      outline: projectRing(vertices),
      holes: holes?.map(projectRing),
      color: getAppearance(materialId).color,
    }));
}

function LogCourses(): ReactNode {
  const styles = useStyles();
  return Array.from({ length: LOG_COUNT }, (_, index) => (
    <View key={index} style={styles.log}>
      <MaterialSwatch materialId="pine-log" />
      <LinearGradient colors={pictureColors.cylinderShading} style={StyleSheet.absoluteFill} />
    </View>
  ));
}

/** The front view of a sample wall, for a `PictureTile`. A framed wall is drawn from its 3D model. */
export function BuildingSystemPicture({ buildingSystem }: { buildingSystem: BuildingSystem }): ReactNode {
  const styles = useStyles();
  const materialId = SAMPLE_MATERIAL_IDS[buildingSystem];
  if (materialId || buildingSystem === 'log') {
    return (
      <View style={styles.background}>
        <View style={styles.sampleWall}>
          {materialId ? <MaterialSwatch materialId={materialId} /> : <LogCourses />}
        </View>
      </View>
    );
  }
  return (
    <PolygonPicture
      pictureKey={`building-system-${buildingSystem}`}
      createPolygons={() => createElevation(buildingSystem)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.objectBackground,
  },
  sampleWall: { width: '86%', aspectRatio: SAMPLE_WALL.end[0] / SAMPLE_WALL.height },
  log: { flex: 1, overflow: 'hidden', borderRadius: radius.full },
}));
