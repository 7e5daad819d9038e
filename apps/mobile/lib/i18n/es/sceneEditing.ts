import type english from '../en/sceneEditing';

export default {
  add: 'Añadir un objeto',
  details: 'Medidas y detalles',
  resize: '{{sizeText}} · Editar',
  tools: { rotate: 'Girar', mirror: 'Espejo', material: 'Color', replace: 'Sustituir', edit: 'Editar' },
  fillWall: 'Montar una cocina en este muro',
  seeRoom: 'Ver en 3D',
  views: { title: 'Vistas', camera: 'Cámara', inside: 'Desde dentro', above: 'Desde arriba' },
} satisfies typeof english;
