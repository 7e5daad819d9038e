import type english from '../en/finishes';

export default {
  face: {
    title: 'Acabado: {{faceName}}',
    finish: 'Pintura o acabado',
    exposed: 'Sin revestir',
    withWainscot: '{{name}} hasta {{height}}',
    applyToRoom: 'Aplicar a toda la estancia',
    appliedToRoom: 'Aplicado a toda la estancia',
    applyToFloorFacades: 'Aplicar a todas las fachadas de esta planta',
    applyToFacades: 'Aplicar a todas las fachadas',
    appliedToFacades: 'Aplicado a las fachadas',
  },
  tabs: { face: 'Esta pared', room: 'Estancia', material: 'Material', floor: 'Suelo', walls: 'Paredes' },
  voidNotice: 'Un espacio sin uso no lleva acabados. Puedes cambiarlo en el plano, en Más.',
  rotation: 'Girar el dibujo 90°',
  floorAngle: 'Dirección de las lamas o baldosas',
  wainscot: {
    title: 'Parte baja distinta',
    description: 'Azulejos, friso u otro color hasta una altura',
    height: 'Altura de la parte baja',
    material: 'Parte baja',
  },
  skirting: {
    title: 'Rodapié',
    description: 'En todas las paredes de la estancia',
    height: 'Altura del rodapié',
    material: 'Acabado del rodapié',
  },
} satisfies typeof english;
