export const dashboardStrings = {
  counters: { projects: 'Projects', favorites: 'Favorites', finalized: 'Finalized' },
  counterLabel: (label: string, count: number): string => `${label}: ${count}`,
  newProject: 'New project',
  createProject: 'Create project',
  importSeries: 'Import series',
  openLibrary: 'Open library',
  recentSamples: 'Recent samples',
  noProjects: {
    title: 'No projects yet',
    message: 'A project holds the samples from one site. Create one, then import a series to date.',
  },
  noSamples: {
    title: 'No samples yet',
    message: 'Import ring widths from a file, or paste them, to date your first timber.',
  },
};
