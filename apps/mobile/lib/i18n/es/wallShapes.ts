import type english from '../en/wallShapes';

export default {
  stretch: {
    title: 'Tramo de muro',
    subtitle: '{{length}} de un muro de {{wallLength}}',
    wholeWall: 'Todo el muro',
    deleted: 'Tramo de muro eliminado',
    separate: 'Separar este tramo',
    separateDescription: 'Para darle otro espesor, altura o material',
    separated: 'El tramo ya es un muro aparte',
  },
  curve: {
    title: 'Muro curvo',
    radius: 'Radio',
    bend: 'Curvar',
    openedUp: 'Curva sustituida por un separador recto',
    straighten: 'Enderezar',
  },
  openUp: 'Abrir',
  openedUp: 'Muro sustituido por un separador',
  pier: {
    open: 'Pilastra',
    title: 'Pilastra o chimenea',
    side: 'Cara del muro',
    depth: 'Fondo',
    centered: 'Centrada entre las esquinas',
    cornerDistance: {
      left: 'Desde la esquina izquierda',
      right: 'Desde la esquina derecha',
      top: 'Desde la esquina de arriba',
      bottom: 'Desde la esquina de abajo',
    },
    space: '{{length}} de muro entre las esquinas',
    add: 'Añadir al muro',
    added: 'Pilastra añadida',
  },
} satisfies typeof english;
