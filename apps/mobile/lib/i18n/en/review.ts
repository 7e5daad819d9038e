export default {
  title: 'Review',
  loading: 'Checking your plan',
  failure: { title: 'The review could not finish', message: 'Your project has not changed.' },
  empty: {
    title: 'Nothing to review yet',
    message: 'Draw a few walls, and Atrio checks the rooms, doors, windows and stairs as you go.',
    action: 'Start drawing',
  },
  success: {
    title: 'Everything checks out',
    message: 'No problems found in this plan.',
    partialTitle: 'No problems found',
    partialMessage: 'Part of this plan could not be checked yet.',
    checklist: 'What was checked',
    skippedList: 'Not checked',
    disclaimer: 'These checks are a guide. They do not replace your local building rules.',
  },
  checks: {
    access: 'Every indoor room can be reached',
    walls: 'Walls meet without gaps or overlaps',
    openings: 'Doors and windows fit their walls',
    windows: 'Living spaces have daylight',
    stairs: 'No stair is steep, low or blocked',
    ramps: 'Ramps are clear and meet a floor at both ends',
    elevators: 'Elevators are clear and open onto a floor',
    roofs: 'No roof leaves a room uncovered',
    objects: 'No object blocks a door or stair, or crosses a wall',
    plot: 'Buildings stay within the plot and its setbacks',
  },
  skippedChecks: {
    windows_one: 'Daylight in {{count}} room. Give it a type, or a name such as Bedroom',
    windows_other: 'Daylight in {{count}} rooms. Give each a type, or a name such as Bedroom',
    roofs: 'Roof cover. The plan has no roof yet',
  },
  issueCount_one: '{{count}} thing to check',
  issueCount_other: '{{count}} things to check',
  errorCount_one: '{{count}} error',
  errorCount_other: '{{count}} errors',
  warningCount_one: '{{count}} warning',
  warningCount_other: '{{count}} warnings',
  severities: { error: 'Error', warning: 'Warning' },
  floorMap: 'Plan of {{floor}} with the problems marked',
  openingKinds: { door: 'Door', window: 'Window' },
  issues: {
    floorWithoutAccess: {
      title: '{{floor}} cannot be reached',
      detail: 'Add a stair, ramp or elevator to this floor',
    },
    roomWithoutAccess: {
      title: '{{element}} has no way in',
      detail: 'It needs a door from somewhere you can reach',
    },
    roomWithUnreachableDoor: {
      title: '{{element}} cannot be reached',
      detail: 'No route from outside leads to its door',
    },
    roomWithDeadEndDoor: {
      title: '{{element}} cannot be reached',
      detail: 'Its outside door does not meet the ground. Add steps or a ramp',
    },
    roomOnUnreachableFloor: {
      title: '{{element}} has no way in',
      detail: 'Connect this floor first',
    },
    beyondSetback: {
      title: 'The building is too close to the boundary',
      detail: 'It passes the setback line by {{length}}',
    },
    beyondBoundary: {
      title: 'The building crosses the boundary',
      detail: '{{area}} of it is outside the plot',
    },
    overlappingWalls: {
      title: 'Two walls overlap',
      detail: 'They run inside each other for {{length}}',
    },
    openingExceedsWallLength: {
      title: '{{element}} does not fit its wall',
      detail: 'It runs {{size}} past the end',
    },
    openingExceedsWallHeight: {
      title: '{{element}} does not fit its wall',
      detail: 'It rises {{size}} above the top',
    },
    overlappingOpenings: {
      title: '{{element}} overlaps another opening',
      detail: 'They share the same part of a wall',
    },
    wallGap: { title: 'Wall just misses another', detail: 'It leaves a gap of {{size}}' },
    riserExceedsLimit: {
      title: 'Stair is too steep',
      detail: 'Steps rise {{size}}. The limit is {{maxRiser}}',
    },
    insufficientHeadroom: {
      title: 'Stair has too little headroom',
      detail: 'The lowest point has {{length}}. It needs {{minHeadroom}}',
    },
    blockedStair: { title: 'A wall crosses the stair', detail: 'Move the stair or the wall' },
    blockedStairBottom: { title: 'Stair starts against a wall', detail: 'Leave space before the first step' },
    blockedStairTop: { title: 'Stair ends against a wall', detail: 'Leave space after the last step' },
    stairWithoutLanding: { title: 'Stair leads nowhere', detail: 'One end has no floor to step onto' },
    blockedRamp: { title: 'A wall blocks the ramp', detail: 'Move the ramp, or add a door' },
    insufficientRampHeadroom: {
      title: 'Ramp has too little headroom',
      detail: 'The lowest point has {{length}}. It needs {{minHeadroom}}',
    },
    rampWithoutLanding: {
      title: 'Ramp leads nowhere',
      detail: 'One end has no floor to step onto. Move it or change its slope',
    },
    blockedElevator: {
      title: 'The elevator shaft is blocked',
      detail: 'A wall, stair or ramp runs through it',
    },
    blockedElevatorDoor: {
      title: 'A wall blocks the elevator door',
      detail: 'Rotate the elevator or move it',
    },
    elevatorWithoutLanding: {
      title: 'Elevator stops where there is no floor',
      detail: 'Move it, or turn off this stop',
    },
    missingWindow: {
      title: '{{element}} has no window',
      detail: 'It has no free outside wall to put one on',
    },
    roomWithoutDaylight: {
      title: '{{element}} has no daylight',
      detail: 'None of its windows faces the open air',
    },
    unbuiltRoofOpening: {
      title: 'A roof window or dormer does not fit its roof',
      detail: 'It is neither built nor priced. Move it, make it smaller or make the roof steeper',
    },
    selfIntersectingRoof: {
      title: 'A roof outline crosses itself',
      detail: 'Its shape and area may be wrong. Move its corners, or delete it and draw it again',
    },
    roomOpenToOutside: {
      title: '{{element}} is open to the outside',
      detail: '{{length}} has no wall. Draw one, or mark the room as outdoor',
    },
    uncoveredRoom: {
      title: '{{element}} is open to the sky',
      detail: '{{area}} has no roof. Cover it, or mark the room as outdoor',
    },
    uncoveredRooms: {
      title: 'Several rooms are open to the sky',
      detail: '{{area}} has no roof. Cover it, or mark the rooms as outdoor',
    },
    blockedWindow: { title: 'A wall runs into a window', detail: 'It covers part of the glass' },
    buriedWindow: {
      title: 'A window is below the ground',
      detail: 'Raise it, or add an excavation in front of it',
    },
    roofAcrossWindow: {
      title: 'A roof crosses a window',
      detail: 'Lower the pitch, change the roof type or move the window',
    },
    doorBlockedByStair: { title: 'A stair blocks a door', detail: 'Move the door clear of the steps' },
    doorAboveStairwell: {
      title: 'A door opens over the stairwell',
      detail: 'Move it to where there is floor on both sides',
    },
    objectThroughRoof: {
      title: '{{element}} goes through the roof',
      detail: 'It is {{size}} too tall here. Move it towards the ridge',
    },
    lowDoor: {
      title: 'A door has too little headroom',
      detail: 'The roof in front of it is {{length}} high',
    },
    lowRoom: { title: '{{element}} is too low to stand in', detail: 'No part of it is {{minHeadroom}} high' },
    stairEndsInVoid: {
      title: 'Stair ends where there is no floor',
      detail: 'Move its last step to the edge of the gallery',
    },
    objectAboveVoid: {
      title: '{{element}} has no floor under it',
      detail: 'Move it to another room or to the floor below',
    },
    doorAboveVoid: {
      title: 'A door opens where there is no floor',
      detail: 'The room is open to below. Move the door, or use a window',
    },
    doorAboveDrop: {
      title: 'A door opens over a drop',
      detail: 'It is {{length}} above the ground. Add a balcony or steps, or use a window',
    },
    blockedDoor: { title: 'A wall blocks a door', detail: 'Move the door or change the way it opens' },
    doorBlockedByObject: {
      title: '{{element}} blocks a door',
      detail: 'Move it clear of the doorway and the swing',
    },
    doorBlockedByGround: {
      title: 'A door opens into the ground',
      detail: 'It needs a ramp or an excavation',
    },
    objectThroughWall: {
      title: '{{element}} goes through a wall',
      detail: 'Move it, rotate it or make it smaller',
    },
    objectOnStair: {
      title: '{{element}} blocks a stair',
      detail: 'Move it clear of the steps and of both ends',
    },
    floatingObject: { title: '{{element}} hangs in mid-air', detail: 'Move it against a wall' },
    objectOnRamp: {
      title: '{{element}} blocks a ramp',
      detail: 'Move it clear of the ramp and of both ends',
    },
    objectInElevator: {
      title: '{{element}} blocks an elevator',
      detail: 'Move it clear of the shaft and the door',
    },
    objectWithoutFloor: {
      title: '{{element}} has no floor under it',
      detail: 'Move it into a room, or close the walls around it',
    },
    objectWithoutCeiling: {
      title: '{{element}} has no ceiling to hang from',
      detail: 'Move it indoors or under a roof',
    },
    buriedObject: { title: '{{element}} is below the ground', detail: 'Move it into a room, or raise it' },
    overlappingObjects: {
      title: '{{element}} is inside another object',
      detail: 'Move it clear of {{relatedElement}}',
    },
  },
  fix: {
    action: 'Fix',
    actionLabel: 'Fix: {{issue}}',
  },
  fixAll: {
    action: 'Fix all',
    result: 'All problems fixed',
    partialResult_one: 'Fixed all but {{count}}',
    partialResult_other: 'Fixed all but {{count}}',
  },
  fixes: {
    addDoor: { preview: 'Fix adds a door from {{fromRoom}}', result: 'Door added to {{room}}' },
    addConnectingDoor: {
      preview: 'Fix adds a door between {{fromRoom}} and {{room}}',
      result: 'Door added to {{room}}',
    },
    addOutsideDoor: { preview: 'Fix adds a door from outside', result: 'Door added to {{room}}' },
    addEntranceDoor: { preview: 'Fix adds an outside door to {{room}}', result: 'Door added to {{room}}' },
    addWindow: { preview: 'Fix adds a window on the {{direction}} wall', result: 'Window added to {{room}}' },
    addAccessRamp: { preview: 'Fix digs the ramp', result: 'Access ramp added' },
    addStair: { preview: 'Fix adds a stair from {{fromRoom}}', result: 'A stair now leads to {{room}}' },
    addRoof: { preview: 'Fix adds a roof', result: 'Roof added' },
    mergeWalls: { preview: 'Fix merges them and keeps their doors and windows', result: 'Walls merged' },
    fitOpening: { preview: 'Fix moves or resizes it to fit', result: 'Opening fitted to its wall' },
    lowerRiser: { preview: 'Fix uses more, lower steps', result: 'Steps lowered' },
    closeGap: { preview: 'Fix joins the two walls', result: 'Gap closed' },
    closeGapWithDoor: {
      preview: 'Fix joins them and adds a door to the new room',
      result: 'Gap closed and door added',
    },
  },
};
