export default {
  add: 'Add an object',
  details: 'Size and details',
  resize: '{{sizeText}} · Edit',
  tools: { rotate: 'Rotate', mirror: 'Mirror', material: 'Material', replace: 'Replace', edit: 'Edit' },
  fillWall: 'Fill this wall with a kitchen',
  seeRoom: 'See in 3D',
  views: { title: 'Views', camera: 'Camera', inside: 'From inside', above: 'From above' },
};
