export default {
  add: 'Add an object',
  details: 'Size and details',
  tools: { rotate: 'Rotate', mirror: 'Mirror', material: 'Material', replace: 'Replace', edit: 'Edit' },
  seeRoom: 'See in 3D',
  views: { title: 'Views', camera: 'Camera', inside: 'From inside', above: 'From above' },
};
