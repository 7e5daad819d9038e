import type english from '../en/settings';

export default {
  title: 'Ajustes',
  notSaved: 'No se pudo guardar este ajuste. Durará hasta que cierres Atrio.',
  partOfBuilding: {
    title: 'Parte de un edificio',
    description: 'Un piso: sin terreno, cubierta ni fachadas',
  },
  language: { title: 'Idioma', device: 'Idioma del dispositivo' },
  theme: { title: 'Aspecto', system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  units: {
    title: 'Unidades',
    metric: 'Metros, m² y litros',
    imperial: 'Pies y pulgadas, ft² y galones',
  },
  palette: { title: 'Paleta del plano', standard: 'Estándar', cad: 'CAD' },
  scope: {
    newProjects: 'Las unidades y la paleta se aplican a los proyectos nuevos.',
    openProject: 'Las unidades y la paleta se aplican a este proyecto y a los nuevos.',
  },
  location: {
    title: 'Ubicación',
    permission: 'Permiso de ubicación',
    purpose: 'Solo se usa para calcular la posición del sol',
    granted: 'Permitido',
    denied: 'Denegado',
    undetermined: 'Sin solicitar',
  },
  privacy:
    'Atrio funciona sin conexión. Tus proyectos se quedan en este dispositivo y no se recopila ni se comparte nada.',
} satisfies typeof english;
