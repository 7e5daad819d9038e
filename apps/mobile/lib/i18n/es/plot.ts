import type english from '../en/plot';

export default {
  title: 'Parcela',
  summary: '{{area}} · ocupación {{coverage}}',
  sideLength: 'Longitud del lindero',
  sideLabels: { length: 'Lindero {{direction}}', setback: 'Retranqueo {{direction}}' },
  commonSetback: 'Retranqueo',
  mixedSetbacks: 'Varios',
  sideSetbacks: 'Retranqueo de cada lindero',
  coverageRule:
    'La edificación ocupa {{builtArea}}. La ocupación y los retranqueos cuentan fachadas, porches y balcones, pero no aleros.',
  northAngle: 'Ángulo del norte',
  northArrow: 'El norte está a {{angle}} en sentido horario desde la parte superior del plano',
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
