export default {
  divider: {
    title: 'Divider',
    description: 'Separates rooms without a wall. People and light pass through it.',
  },
};
