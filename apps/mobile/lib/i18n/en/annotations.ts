export default {
  mode: 'What to add',
  modes: { measure: 'Just measure', dimension: 'Dimension', note: 'Note' },
  note: {
    title: 'Note',
    initialText: 'New note',
    text: 'Text (up to {{maxLength}} characters)',
    emptyText: 'Write something, or delete the note',
    arrow: 'Arrow',
  },
  dimension: {
    title: 'Dimension',
    attached:
      'It follows what it measures. Drag the line to set it aside, or an end to measure something else.',
    detached_one: 'One end is loose and follows nothing. Drag it to a wall, a door, a window or furniture.',
    detached_other:
      'Both ends are loose and follow nothing. Drag them to walls, doors, windows or furniture.',
  },
};
