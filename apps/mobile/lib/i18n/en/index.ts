import annotations from './annotations';
import ar from './ar';
import budget from './budget';
import common from './common';
import designs from './designs';
import editor from './editor';
import exportTexts from './export';
import finishes from './finishes';
import importer from './importer';
import levels from './levels';
import locks from './locks';
import kitchen from './kitchen';
import objects from './objects';
import plot from './plot';
import picturePlan from './picturePlan';
import projects from './projects';
import review from './review';
import sceneEditing from './sceneEditing';
import settings from './settings';
import site from './site';
import structures from './structures';
import templates from './templates';
import viewer from './viewer';
import walls from './walls';
import wallShapes from './wallShapes';

export default {
  annotations,
  ar,
  budget,
  common,
  designs,
  editor,
  export: exportTexts,
  finishes,
  importer,
  levels,
  locks,
  kitchen,
  objects,
  plot,
  picturePlan,
  projects,
  review,
  sceneEditing,
  settings,
  site,
  structures,
  templates,
  viewer,
  walls,
  wallShapes,
};
