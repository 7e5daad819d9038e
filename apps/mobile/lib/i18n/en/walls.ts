export default {
  overallLength: 'Overall, wall to wall',
  mode: 'What to draw',
  modes: { straight: 'Straight', curved: 'Curved', divider: 'Divider' },
  hints: {
    dividerStart: 'Drag from wall to wall',
    dividerRelease: 'Lift to place the divider',
    direction: 'Tap an arrow or the plan',
  },
  size: {
    title: 'New walls',
    open: 'Size of new walls: {{size}}',
    presets: { outside: 'Outside wall', partition: 'Partition', half: 'Half wall' },
    fullHeight: '{{thickness}} thick, full height',
    partialHeight: '{{thickness}} thick, {{height}} high',
  },
  length: {
    label: 'Exact length',
    missing: 'Type a length first',
    directions: { left: 'Draw left', up: 'Draw up', down: 'Draw down', right: 'Draw right' },
  },
  divider: {
    title: 'Divider',
    description: 'Separates rooms without a wall. People and light pass through it.',
    noRooms: 'It separates no rooms yet. Drag each end onto a wall or another divider.',
  },
};
