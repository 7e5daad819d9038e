import type english from '../en/walls';

export default {
  overallLength: 'Total, de pared a pared',
  mode: 'Qué dibujar',
  modes: { straight: 'Recto', curved: 'Curvo', divider: 'Separador' },
  hints: {
    dividerStart: 'Arrastra de muro a muro',
    dividerRelease: 'Suelta para colocarlo',
    direction: 'Toca una flecha o el plano',
  },
  size: {
    title: 'Muros nuevos',
    open: 'Tamaño de los muros nuevos: {{size}}',
    presets: { outside: 'Muro exterior', partition: 'Tabique', half: 'Murete' },
    fullHeight: '{{thickness}} de espesor, hasta el techo',
    partialHeight: '{{thickness}} de espesor, {{height}} de alto',
  },
  length: {
    label: 'Largo exacto',
    missing: 'Escribe primero una longitud',
    directions: {
      left: 'Dibujar hacia la izquierda',
      up: 'Dibujar hacia arriba',
      down: 'Dibujar hacia abajo',
      right: 'Dibujar hacia la derecha',
    },
  },
  divider: {
    title: 'Separador',
    description: 'Delimita estancias sin levantar un muro. Deja pasar a las personas y la luz.',
    noRooms: 'Aún no delimita ninguna estancia. Lleva cada extremo hasta un muro u otro separador.',
  },
} satisfies typeof english;
