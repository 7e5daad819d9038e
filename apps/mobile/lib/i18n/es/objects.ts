import type english from '../en/objects';

export default {
  catalog: {
    title: 'Catálogo',
    search: 'Buscar en el catálogo',
    categories: 'Categorías',
    recent: 'Recientes',
    recentHeading: 'Colocados recientemente',
    resultCount_one: '{{count}} resultado',
    resultCount_other: '{{count}} resultados',
    noResults: {
      title: 'Ningún objeto coincide',
      message: 'Revisa la ortografía o prueba con una palabra más general, como «mesa» o «árbol».',
      action: 'Borrar búsqueda',
    },
    noRecentItems: {
      title: 'No hay objetos recientes',
      message: 'Los objetos que coloques aparecerán aquí, listos para volver a usarlos.',
      action: 'Explorar el catálogo',
    },
  },
  properties: {
    replace: 'Sustituir',
    unknownTitle: 'Objeto desconocido',
    unknownMessage:
      'Este objeto no está en el catálogo. Se conserva en el proyecto y se dibuja como una caja.',
    width: 'Ancho',
    depth: 'Fondo',
    height: 'Alto',
    keepProportions: 'Mantener proporciones',
    resetSize: 'Tamaño original',
    elevation: 'Altura sobre el suelo',
    resetElevation: 'Restablecer altura',
    raise: 'Subir',
    lower: 'Bajar',
    materialParts: { body: 'Material', pot: 'Maceta', edging: 'Bordillo' },
    originalMaterial: 'Original',
  },
  furnishing: {
    action: 'Amueblar esta estancia',
    replaceAction: 'Cambiar los muebles',
    replaces_one: 'Sustituye {{count}} objeto',
    replaces_other: 'Sustituye {{count}} objetos',
    remove: 'Vaciar la estancia',
    removed: 'Muebles retirados',
    title: 'Elige un estilo',
    confirm: 'Amueblar',
    done: 'Estancia amueblada',
    noSpace: 'No cabe ningún mueble en esta estancia',
    styles: {
      scandinavian: 'Nórdico',
      modern: 'Moderno',
      classic: 'Clásico',
      rustic: 'Rústico',
      industrial: 'Industrial',
    },
  },
} satisfies typeof english;
