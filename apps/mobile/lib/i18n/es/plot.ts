import type english from '../en/plot';

export default {
  slope: {
    gradient: 'Pendiente',
    length: 'Largo',
    width: 'Ancho',
    height: 'Desnivel',
    bearing: 'Rumbo',
    heightAtBuilding: 'Cota en la casa',
    fall: 'Baja {{height}}',
    grading: '{{volume}} a explanar',
    level: 'Nivelar con la casa',
    aboveFloor: 'El terreno queda {{height}} por encima de la planta baja',
    belowFloor: 'El terreno queda {{height}} por debajo de la planta baja',
  },
  paving: {
    level: 'a nivel',
    gradient: 'pendiente máx. {{percent}}',
  },
} satisfies typeof english;
